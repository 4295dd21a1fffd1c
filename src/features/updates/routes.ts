import type { ScreenMap } from '../../shared/navigation';
import { JobHistoryScreen } from './screens/JobHistoryScreen';
import { UpdatesScreen } from './screens/UpdatesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Updates: undefined;
      JobHistory: { jobId: string };
    }
  }
}

export const updateScreens: ScreenMap = { Updates: UpdatesScreen, JobHistory: JobHistoryScreen };
