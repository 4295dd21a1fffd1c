import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CompanySetup: undefined;
      CompanySettings: undefined;
    }
  }
}

export const companyScreens: ScreenMap = {};
