import type { ScreenMap } from '../../shared/navigation';
import { OwnersScreen } from './screens/OwnersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A job's owners are those of its lead. */
      Owners: { leadId: string };
    }
  }
}

export const ownerScreens: ScreenMap = { Owners: OwnersScreen };
