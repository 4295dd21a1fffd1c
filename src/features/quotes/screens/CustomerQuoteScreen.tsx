import FileClock from 'lucide-react-native/icons/file-clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useRecord, useRecordsBy } from '../../../shared/sync';
import { Button, DetailHeader, EmptyState, MissingRecordScreen, Screen } from '../../../shared/ui';
import { CustomerQuoteView } from '../components/CustomerQuoteView';
import { formatQuoteTitle } from '../components/quoteLabels';

export function CustomerQuoteScreen({ route }: ScreenProps<'CustomerQuote'>): ReactNode {
  const { t } = useTranslation('quotes');
  const navigation = useAppNavigation();
  const quote = useRecord('portalQuote', route.params.quoteId);
  // The portal drops a replaced quote, and its replacement has the same number.
  const [number] = useState(quote?.number);
  const [replacement] = useRecordsBy('portalQuote', 'number', number);

  if (quote) {
    const header = <DetailHeader title={formatQuoteTitle(quote.number)} />;
    return <CustomerQuoteView key={quote.id} quote={quote} header={header} />;
  }
  if (!replacement) {
    return <MissingRecordScreen title={t('title')} />;
  }
  return (
    <Screen header={<DetailHeader title={formatQuoteTitle(replacement.number)} />}>
      <EmptyState
        icon={FileClock}
        title={t('customer.replacedTitle')}
        message={t('customer.replacedMessage')}
      >
        <Button
          label={t('customer.viewVersion', { version: replacement.version })}
          onPress={() => navigation.replace('CustomerQuote', { quoteId: replacement.id })}
        />
      </EmptyState>
    </Screen>
  );
}
