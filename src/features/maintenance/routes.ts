import type { ScreenMap } from '../../shared/navigation';
import { JobRequestsScreen } from './screens/JobRequestsScreen';
import { RequestDetailScreen } from './screens/RequestDetailScreen';
import { RequestFormScreen } from './screens/RequestFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      JobRequests: { jobId: string };
      RequestDetail: { requestId: string; rejectionId?: string };
      RequestForm: { jobId: string; requestId?: string; rejectionId?: string };
    }
  }
}

export const maintenanceScreens: ScreenMap = {
  JobRequests: JobRequestsScreen,
  RequestDetail: RequestDetailScreen,
  RequestForm: RequestFormScreen,
};
