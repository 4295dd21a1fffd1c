import type { ScreenMap } from '../../shared/navigation';
import { ConvertLeadScreen } from './screens/ConvertLeadScreen';
import { EditJobScreen } from './screens/EditJobScreen';
import { JobDetailScreen } from './screens/JobDetailScreen';
import { StageDetailScreen } from './screens/StageDetailScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ConvertLead: { leadId: string };
      EditJob: { jobId: string; rejectionId?: string };
      JobDetail: { jobId: string };
      /** `rejectionId` reopens a refused change to the planned dates. */
      StageDetail: { stageId: string; rejectionId?: string };
    }
  }
}

export const jobScreens: ScreenMap = {
  ConvertLead: ConvertLeadScreen,
  EditJob: EditJobScreen,
  JobDetail: JobDetailScreen,
  StageDetail: StageDetailScreen,
};
