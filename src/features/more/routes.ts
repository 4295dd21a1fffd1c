import type { ScreenMap } from '../../shared/navigation';
import { AccountScreen } from './screens/AccountScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
    }
  }
}

export const moreScreens: ScreenMap = { Account: AccountScreen };
