import type { ScreenMap } from '../../shared/navigation';
import type { SettingsSection } from './domain/settingsSections';
import { CompanySettingsScreen } from './screens/CompanySettingsScreen';
import { SettingsSectionScreen } from './screens/SettingsSectionScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CompanyPicker: undefined;
      CompanySetup: { isFromPicker: boolean } | undefined;
      CompanySettings: undefined;
      CompanySettingsSection: { sections: SettingsSection[]; rejectionId?: string };
    }
  }
}

export const companyScreens: ScreenMap = {
  CompanySettings: CompanySettingsScreen,
  CompanySettingsSection: SettingsSectionScreen,
};
