import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
    }
  }
}

export const moreScreens: ScreenMap = {};
