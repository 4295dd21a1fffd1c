import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import { IconTile, ListGroup, ListRow } from '../../../shared/ui';
import { usePaperwork } from '../hooks/documentHooks';

/** The way to a job's documents from the customer's Home. */
export function DocumentsCard({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const count = useRecordsBy('document', 'jobId', jobId).length + usePaperwork(jobId).length;
  return (
    <ListGroup>
      <ListRow
        title={t('title')}
        subtitle={t('home.summary', { count })}
        leading={<IconTile icon={Folder} />}
        onPress={() => navigation.navigate('JobDocuments', { jobId })}
      />
    </ListGroup>
  );
}
