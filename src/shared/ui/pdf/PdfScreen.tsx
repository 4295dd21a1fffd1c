import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useServices } from '../../ports';
import { Button } from '../buttons/Button';
import { DetailHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScreenFrame } from '../layout/ScreenFrame';
import { StateMessage } from '../states/EmptyState';
import { ErrorState } from '../states/ErrorState';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { type PdfSource, usePdfDocument } from './usePdfDocument';

/** Downloads, shows and shares a PDF that the server renders. */
export function PdfScreen({ title, source }: { title: string; source: PdfSource }): ReactNode {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const { colors } = useTheme();
  const { state, sharePdf, retryLoad, reportRenderError } = usePdfDocument(source);
  const header = <DetailHeader title={title} />;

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
        <StateMessage
          icon={CloudOff}
          title={t(`pdf.${state.status}.title`)}
          message={t(`pdf.${state.status}.message`)}
        >
          <Button label={t('actions.retry')} onPress={retryLoad} />
        </StateMessage>
      )}
    </Screen>
  );
}
