import type { ScreenMap } from '../../shared/navigation';
import { CatalogueScreen } from './screens/CatalogueScreen';
import { CategoryFormScreen } from './screens/CategoryFormScreen';
import { CategoryScreen } from './screens/CategoryScreen';
import { OptionFormScreen } from './screens/OptionFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      ColourCatalogue: undefined;
      ColourCategory: { categoryId: string };
      ColourCategoryForm: { categoryId?: string; rejectionId?: string };
      ColourOptionForm: { categoryId: string; optionId?: string; rejectionId?: string };
    }
  }
}

export const catalogueScreens: ScreenMap = {
  ColourCatalogue: CatalogueScreen,
  ColourCategory: CategoryScreen,
  ColourCategoryForm: CategoryFormScreen,
  ColourOptionForm: OptionFormScreen,
};
