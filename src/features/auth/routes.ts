import type { ScreenMap } from '../../shared/navigation';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { RedeemInviteScreen } from './screens/RedeemInviteScreen';
import { RegistrationEmailScreen } from './screens/RegistrationEmailScreen';
import { RegistrationScreen } from './screens/RegistrationScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
      ForgotPassword: { email: string };
      ResetPassword: { email: string };
      RedeemInvite: { email: string; code?: string };
      RegistrationEmail: { email: string };
      Registration: { email: string };
    }
  }
}

/** An invite can be accepted whether or not someone is signed in. */
export const inviteScreens: ScreenMap = { RedeemInvite: RedeemInviteScreen };

export const authScreens: ScreenMap = {
  SignIn: SignInScreen,
  ...inviteScreens,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  RegistrationEmail: RegistrationEmailScreen,
  Registration: RegistrationScreen,
};
