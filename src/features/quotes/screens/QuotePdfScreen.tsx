import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { PortalQuote, Quote } from '../../../shared/domain/records';
import type { ScreenProps } from '../../../shared/navigation';
import { useServices } from '../../../shared/ports';
import { useRecord } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  EmptyState,
  ErrorState,
  MissingRecordScreen,
  Screen,
  ScreenFrame,
  Text,
  useTheme,
} from '../../../shared/ui';
import { formatQuoteTitle } from '../components/quoteLabels';
import { useQuotePdf } from '../hooks/useQuotePdf';

function QuotePdf({ quote }: { quote: Quote | PortalQuote }): ReactNode {
  const { t } = useTranslation(['quotes', 'common']);
  const { PdfView } = useServices();
  const { colors } = useTheme();
  const { state, sharePdf, retryLoad, reportRenderError } = useQuotePdf(quote);
  const header = <DetailHeader title={formatQuoteTitle(quote.number)} />;

  if (state.status === 'ready') {
    return (
      <ScreenFrame
        header={header}
        footer={
          <Button
            label={t('pdf.share')}
            icon={Share}
            isBusy={sharePdf.isRunning}
            onPress={() => sharePdf.run(state.uri)}
          />
        }
      >
        <PdfView uri={state.uri} onError={reportRenderError} />
      </ScreenFrame>
    );
  }
  return (
    <Screen header={header}>
      {state.status === 'loading' && (
        <View accessible role="progressbar" className="grow items-center justify-center gap-4">
          <ActivityIndicator aria-hidden size="large" color={colors.link} />
          <Text color="muted-foreground">{t('pdf.loading')}</Text>
        </View>
      )}
      {state.status === 'failed' && <ErrorState message={state.message} onRetry={retryLoad} />}
      {(state.status === 'offline' || state.status === 'unsent') && (
        <EmptyState
          icon={CloudOff}
          title={t(`pdf.${state.status}.title`)}
          message={t(`pdf.${state.status}.message`)}
        >
          <Button label={t('common:actions.retry')} onPress={retryLoad} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function QuotePdfScreen({ route }: ScreenProps<'QuotePdf'>): ReactNode {
  const { t } = useTranslation('quotes');
  const staffView = useRecord('quote', route.params.quoteId);
  const customerView = useRecord('portalQuote', route.params.quoteId);
  const quote = staffView ?? customerView;
  return quote ? <QuotePdf quote={quote} /> : <MissingRecordScreen title={t('title')} />;
}
