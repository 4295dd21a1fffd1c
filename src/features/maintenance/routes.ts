import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      JobRequests: { jobId: string };
      RequestDetail: { requestId: string };
    }
  }
}

export const maintenanceScreens: ScreenMap = {};
