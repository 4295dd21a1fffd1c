import type { ScreenMap } from '../../shared/navigation';
import { SignInScreen } from './screens/SignInScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      SignIn: undefined;
    }
  }
}

export const authScreens: ScreenMap = { SignIn: SignInScreen };
