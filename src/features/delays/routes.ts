import type { ScreenMap } from '../../shared/navigation';
import { DelayFormScreen } from './screens/DelayFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Without `delayId`, it logs a new delay, which `stageId` prefills. */
      DelayForm: { jobId: string; stageId?: string; delayId?: string; rejectionId?: string };
    }
  }
}

export const delayScreens: ScreenMap = { DelayForm: DelayFormScreen };
