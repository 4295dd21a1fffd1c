import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalQuote, Quote } from '../../../shared/domain/records';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { MissingRecordScreen, PdfScreen } from '../../../shared/ui';
import { formatQuoteTitle } from '../components/quoteLabels';
import { useQuotePdf } from '../hooks/useQuotePdf';

function QuotePdf({ quote }: { quote: Quote | PortalQuote }): ReactNode {
  return <PdfScreen title={formatQuoteTitle(quote.number)} source={useQuotePdf(quote)} />;
}

export function QuotePdfScreen({ route }: ScreenProps<'QuotePdf'>): ReactNode {
  const { t } = useTranslation('quotes');
  const staffView = useRecord('quote', route.params.quoteId);
  const customerView = useRecord('portalQuote', route.params.quoteId);
  const quote = staffView ?? customerView;
  return quote ? <QuotePdf quote={quote} /> : <MissingRecordScreen title={t('title')} />;
}
