import type { ScreenMap } from '../../shared/navigation';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SwitchCompanyScreen } from './screens/SwitchCompanyScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ChangePassword: undefined;
      DeleteAccount: undefined;
      Profile: { rejectionId: string } | undefined;
      SwitchCompany: undefined;
    }
  }
}

/** These also work in a session that has no membership. */
export const deletionScreens: ScreenMap = { DeleteAccount: DeleteAccountScreen };

export const accountScreens: ScreenMap = {
  ...deletionScreens,
  ChangePassword: ChangePasswordScreen,
  Profile: ProfileScreen,
  SwitchCompany: SwitchCompanyScreen,
};
