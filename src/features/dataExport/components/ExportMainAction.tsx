import Download from 'lucide-react-native/icons/download';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../../../shared/ui';
import type { DataExportViewModel } from '../hooks/useDataExportScreen';

export function ExportMainAction({ model }: { model: DataExportViewModel }): ReactNode {
  const { t } = useTranslation('dataExport');
  const { latestExport, requestExport, downloadExport } = model;
  if (latestExport?.status === 'ready') {
    return (
      <>
        <Text variant="secondary" className="text-center">
          {t('downloadHint')}
        </Text>
        <Button
          label={t('actions.download')}
          icon={Download}
          isBusy={downloadExport.isRunning}
          onPress={() => downloadExport.run(latestExport.id)}
        />
      </>
    );
  }
  return (
    <Button
      label={t(latestExport ? 'actions.requestAgain' : 'actions.request')}
      icon={Package}
      isBusy={requestExport.isRunning}
      onPress={requestExport.run}
    />
  );
}
