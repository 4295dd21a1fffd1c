import type { ScreenMap } from '../../shared/navigation';
import { HouseTemplateScreen } from './screens/HouseTemplateScreen';
import { HouseTemplatesScreen } from './screens/HouseTemplatesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      HouseTemplates: undefined;
      /** Without `templateId`, saving creates a template. */
      HouseTemplate: { templateId?: string; rejectionId?: string };
    }
  }
}

export const houseTemplateScreens: ScreenMap = {
  HouseTemplates: HouseTemplatesScreen,
  HouseTemplate: HouseTemplateScreen,
};
