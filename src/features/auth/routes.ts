import type { ScreenMap } from '../../shared/navigation';
import { RedeemInviteScreen } from './screens/RedeemInviteScreen';
import { RegistrationEmailScreen } from './screens/RegistrationEmailScreen';
import { RegistrationScreen } from './screens/RegistrationScreen';
import { SignInScreen } from './screens/SignInScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      RedeemInvite: { email: string };
      RegistrationEmail: { email: string };
      Registration: { email: string };
    }
  }
}

export const authScreens: ScreenMap = {
  SignIn: SignInScreen,
  RedeemInvite: RedeemInviteScreen,
  RegistrationEmail: RegistrationEmailScreen,
  Registration: RegistrationScreen,
};
