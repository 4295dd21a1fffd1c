import type { ScreenMap } from '../../shared/navigation';
import { PriceListItemScreen } from './screens/PriceListItemScreen';
import { PriceListScreen } from './screens/PriceListScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PriceList: undefined;
      /** Without `itemId`, saving creates an item. */
      PriceListItem: { itemId?: string; rejectionId?: string };
    }
  }
}

export const priceListScreens: ScreenMap = { PriceList: PriceListScreen, PriceListItem: PriceListItemScreen };
