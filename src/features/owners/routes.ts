import type { ScreenMap } from '../../shared/navigation';
import { OwnersScreen } from './screens/OwnersScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** A job's owners are those of its lead. `isAdding` opens the screen with its add sheet. */
      Owners: { leadId: string; isAdding?: boolean };
    }
  }
}

export const ownerScreens: ScreenMap = { Owners: OwnersScreen };
