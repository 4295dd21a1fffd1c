import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailHeader, EmptyState, ErrorState, Notice, Screen, Skeleton } from '../../../shared/ui';
import { ExportContents } from '../components/ExportContents';
import { ExportIntro } from '../components/ExportIntro';
import { ExportMainAction } from '../components/ExportMainAction';
import { ExportStatusCard } from '../components/ExportStatusCard';
import { PreviousExport } from '../components/PreviousExport';
import { useDataExportScreen } from '../hooks/useDataExportScreen';

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation('dataExport');
  const model = useDataExportScreen();
  const { state, companyName, errorMessage, latestExport, previousExport, unsentCount } = model;
  const header = <DetailHeader title={t('title')} />;

  if (state !== 'loaded') {
    return (
      <Screen header={header}>
        {state === 'loading' && <Skeleton />}
        {state === 'unavailable' && <ErrorState message={errorMessage} onRetry={model.reloadExports} />}
        {state === 'forbidden' && (
          <EmptyState
            icon={Lock}
            title={t('adminOnly.title')}
            message={t('adminOnly.message', { companyName })}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={latestExport?.status !== 'pending' && <ExportMainAction model={model} />}>
      {errorMessage ? <Notice tone="warning" message={errorMessage} /> : null}
      {latestExport ? (
        <ExportStatusCard companyExport={latestExport} />
      ) : (
        <ExportIntro companyName={companyName} />
      )}
      {previousExport && (
        <PreviousExport companyExport={previousExport} onDownload={model.downloadExport.run} />
      )}
      {latestExport?.status === 'ready' && (
        <Button
          label={t('actions.requestAgain')}
          variant="secondary"
          isBusy={model.requestExport.isRunning}
          onPress={model.requestExport.run}
        />
      )}
      {unsentCount > 0 && <Notice tone="warning" message={t('unsent', { count: unsentCount })} />}
      <ExportContents />
    </Screen>
  );
}
