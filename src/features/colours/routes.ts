import type { ScreenMap } from '../../shared/navigation';
import { JobSelectionsScreen } from './screens/JobSelectionsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      JobSelections: { jobId: string };
    }
  }
}

export const colourScreens: ScreenMap = { JobSelections: JobSelectionsScreen };
