import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ColourCatalogue: undefined;
    }
  }
}

export const catalogueScreens: ScreenMap = {};
