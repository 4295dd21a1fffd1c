import type { ScreenMap } from '../../shared/navigation';
import { CustomerQuoteScreen } from './screens/CustomerQuoteScreen';
import { QuoteDetailScreen } from './screens/QuoteDetailScreen';
import { QuoteEditorScreen } from './screens/QuoteEditorScreen';
import { QuotePdfScreen } from './screens/QuotePdfScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** `rejectionId` reopens a refused change of recipient or extension. */
      Quote: { quoteId: string; rejectionId?: string };
      /** Without `quoteId`, saving creates the lead's next version. */
      QuoteEditor: { leadId: string; quoteId?: string; rejectionId?: string };
      QuotePdf: { quoteId: string };
      CustomerQuote: { quoteId: string };
    }
  }
}

export const quoteScreens: ScreenMap = {
  Quote: QuoteDetailScreen,
  QuoteEditor: QuoteEditorScreen,
  QuotePdf: QuotePdfScreen,
  CustomerQuote: CustomerQuoteScreen,
};
