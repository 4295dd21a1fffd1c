import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Staff: { isOnboarding?: boolean } | undefined;
    }
  }
}

export const staffScreens: ScreenMap = {};
