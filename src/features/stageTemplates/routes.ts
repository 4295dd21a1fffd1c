import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      StageTemplates: undefined;
    }
  }
}

export const stageTemplateScreens: ScreenMap = {};
