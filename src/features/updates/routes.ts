import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Updates: undefined;
      JobHistory: { jobId: string };
    }
  }
}

export const updateScreens: ScreenMap = {};
