import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Quote: { quoteId: string };
      CustomerQuote: { quoteId: string };
    }
  }
}

export const quoteScreens: ScreenMap = {};
