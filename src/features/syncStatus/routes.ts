import type { ScreenMap } from '../../shared/navigation';
import { PendingChangesScreen } from './screens/PendingChangesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PendingChanges: undefined;
    }
  }
}

export const syncStatusScreens: ScreenMap = { PendingChanges: PendingChangesScreen };
