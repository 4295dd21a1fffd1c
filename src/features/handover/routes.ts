import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Handover: { jobId: string };
    }
  }
}

export const handoverScreens: ScreenMap = {};
