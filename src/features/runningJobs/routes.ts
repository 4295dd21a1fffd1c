import type { ScreenMap } from '../../shared/navigation';
import { OpeningBalanceScreen } from './screens/OpeningBalanceScreen';
import { RunningJobScreen } from './screens/RunningJobScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RunningJob: undefined;
      OpeningBalance: { jobId: string };
    }
  }
}

export const runningJobScreens: ScreenMap = {
  RunningJob: RunningJobScreen,
  OpeningBalance: OpeningBalanceScreen,
};
