import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type LayoutRectangle, View } from 'react-native';
import { type DocumentFile, PDF_TYPE } from '../../../shared/domain/documents';
import { useServices } from '../../../shared/ports';
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScreenFrame,
  Text,
  useAction,
  useTheme,
  ZoomableImage,
} from '../../../shared/ui';
import { useFileViewer } from '../hooks/useFileViewer';

/** `children` stay above the file. */
interface FileViewerProps extends PropsWithChildren {
  header: ReactNode;
  file: DocumentFile;
  sharedFileName: string;
  /** Delays the download: the server's PDF would lack a change that is still queued. */
  hasUnsentChanges?: boolean;
}

function ImageView({ uri, label }: { uri: string; label: string }): ReactNode {
  const [viewport, setViewport] = useState<LayoutRectangle>();
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setViewport(event.nativeEvent.layout)}
      className="flex-1 bg-muted"
    >
      {viewport && (
        <ZoomableImage uri={uri} viewport={viewport} isZoomed={isZoomed} onZoomChange={setIsZoomed} />
      )}
    </View>
  );
}

export function FileViewer({
  header,
  file,
  sharedFileName,
  hasUnsentChanges = false,
  children,
}: FileViewerProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const { PdfView, shareFile } = useServices();
  const { colors } = useTheme();
  const { state, retryLoad, reportRenderError } = useFileViewer(file, hasUnsentChanges);
  const sharing = useAction((uri: string) =>
    shareFile({ uri, fileName: sharedFileName, mimeType: file.contentType }),
  );
  const footer = 'uri' in state && (
    <Button
      label={t('viewer.share')}
      icon={Share}
      variant="secondary"
      isBusy={sharing.isRunning}
      onPress={() => sharing.run(state.uri)}
    />
  );

  if (state.status === 'ready') {
    return (
      <ScreenFrame header={header} footer={footer}>
        {children ? <View className="gap-2 border-b border-border px-5 py-2.5">{children}</View> : null}
        {file.contentType === PDF_TYPE ? (
          <PdfView uri={state.uri} onError={reportRenderError} />
        ) : (
          <ImageView key={file.name} uri={state.uri} label={sharedFileName} />
        )}
      </ScreenFrame>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      {children}
      {state.status === 'loading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common:states.loading')}
          className="grow items-center justify-center gap-4"
        >
          <ActivityIndicator aria-hidden size="large" color={colors.link} />
          <Text color="muted-foreground" isAmount>
            {state.fraction > 0
              ? t('availability.downloading', { percent: Math.floor(state.fraction * 100) })
              : t('viewer.loading')}
          </Text>
        </View>
      )}
      {state.status === 'failed' && <ErrorState message={state.message} onRetry={retryLoad} />}
      {state.status === 'unreadable' && (
        <EmptyState
          icon={FileX}
          title={t('viewer.unreadable.title')}
          message={t('viewer.unreadable.message')}
        />
      )}
      {(state.status === 'offline' || state.status === 'unsent') && (
        <EmptyState
          icon={CloudOff}
          title={t(state.status === 'offline' ? 'viewer.offline.title' : 'common:pdf.unsent.title')}
          message={t(state.status === 'offline' ? 'viewer.offline.message' : 'common:pdf.unsent.message')}
        >
          <Button label={t('common:actions.retry')} onPress={retryLoad} />
        </EmptyState>
      )}
    </Screen>
  );
}
