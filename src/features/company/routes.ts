import type { ScreenMap } from '../../shared/navigation';
import { CompanySettingsScreen } from './screens/CompanySettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CompanyPicker: undefined;
      CompanySetup: { isFromPicker: boolean } | undefined;
      CompanySettings: { rejectionId: string } | undefined;
    }
  }
}

export const companyScreens: ScreenMap = { CompanySettings: CompanySettingsScreen };
