import type { ScreenMap } from '../../shared/navigation';
import { LeadDetailScreen } from './screens/LeadDetailScreen';
import { LeadFormScreen } from './screens/LeadFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      LeadDetail: { leadId: string };
      LeadForm: { leadId?: string; rejectionId?: string };
    }
  }
}

export const leadScreens: ScreenMap = { LeadDetail: LeadDetailScreen, LeadForm: LeadFormScreen };
