import type { ScreenMap } from '../../shared/navigation';
import { DefectFormScreen } from './screens/DefectFormScreen';
import { HandoverScreen } from './screens/HandoverScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Handover: { jobId: string };
      /** `area` prefills a new defect. */
      DefectForm: { jobId: string; area?: string; defectId?: string; rejectionId?: string };
    }
  }
}

export const handoverScreens: ScreenMap = { Handover: HandoverScreen, DefectForm: DefectFormScreen };
