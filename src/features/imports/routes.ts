import type { ScreenMap } from '../../shared/navigation';
import type { ImportTarget } from './domain/importTarget';
import { ImportScreen } from './screens/ImportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: ImportTarget;
    }
  }
}

export const importScreens: ScreenMap = { Import: ImportScreen };
