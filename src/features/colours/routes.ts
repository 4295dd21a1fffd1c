import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      JobSelections: { jobId: string };
    }
  }
}

export const colourScreens: ScreenMap = {};
