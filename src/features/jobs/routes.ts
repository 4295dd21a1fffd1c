import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ConvertLead: { leadId: string };
      JobDetail: { jobId: string };
      StageDetail: { stageId: string };
    }
  }
}

export const jobScreens: ScreenMap = {};
