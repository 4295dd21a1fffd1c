import type { ScreenMap } from '../../shared/navigation';
import { TemplateFormScreen } from './screens/TemplateFormScreen';
import { TemplatesScreen } from './screens/TemplatesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StageTemplates: undefined;
      StageTemplateForm: { templateId?: string; rejectionId?: string };
    }
  }
}

export const stageTemplateScreens: ScreenMap = {
  StageTemplates: TemplatesScreen,
  StageTemplateForm: TemplateFormScreen,
};
