import Download from 'lucide-react-native/icons/download';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime } from '../../../shared/i18n/formatDates';
import { Icon, IconTile, ListGroup, ListRow } from '../../../shared/ui';
import { type CompanyExport, formatFileSize } from '../domain/companyExport';

interface PreviousExportProps {
  companyExport: CompanyExport;
  onDownload(exportId: string): void;
}

export function PreviousExport({ companyExport, onDownload }: PreviousExportProps): ReactNode {
  const { t } = useTranslation('dataExport');
  const { id, createdAt, sizeBytes } = companyExport;
  return (
    <ListGroup>
      <ListRow
        title={t('previous')}
        subtitle={joinDetails(formatRelativeTime(createdAt), formatFileSize(sizeBytes ?? 0))}
        leading={<IconTile icon={PackageCheck} tone="success" />}
        trailing={<Icon icon={Download} color="link" />}
        onPress={() => onDownload(id)}
      />
    </ListGroup>
  );
}
