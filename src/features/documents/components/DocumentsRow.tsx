import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { IconTile, ListRow } from '../../../shared/ui';
import { usePaperwork } from '../hooks/documentHooks';

/** The way to a job's documents from the customer's Home. */
export function DocumentsRow({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const count = useRecordsBy('document', 'jobId', jobId).length + usePaperwork(jobId).length;
  return (
    <ListRow
      title={t('title')}
      subtitle={t('home.summary', { count })}
      leading={<IconTile icon={Folder} />}
      onPress={() => navigation.navigate('JobDocuments', { jobId })}
    />
  );
}
