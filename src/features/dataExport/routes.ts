import type { ScreenMap } from '../../shared/navigation';
import { DataExportScreen } from './screens/DataExportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      DataExport: undefined;
    }
  }
}

export const dataExportScreens: ScreenMap = { DataExport: DataExportScreen };
