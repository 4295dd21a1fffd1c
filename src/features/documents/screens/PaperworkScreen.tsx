import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PDF_TYPE } from '../../../shared/domain/documents';
import { splitAddress } from '../../../shared/domain/text';
import type { ScreenProps } from '../../../shared/navigation';
import { useJob, useQueueEntries } from '../../../shared/sync';
import { DetailHeader, MissingRecordScreen } from '../../../shared/ui';
import { FileViewer } from '../components/FileViewer';
import { formatSharedFileName } from '../domain/fileText';
import { usePaperwork } from '../hooks/documentHooks';

export function PaperworkScreen({ route }: ScreenProps<'Paperwork'>): ReactNode {
  const { t } = useTranslation('documents');
  const { jobId, kind } = route.params;
  const job = useJob(jobId);
  const paperwork = usePaperwork(jobId).find(item => item.kind === kind);
  const entries = useQueueEntries();
  const title = t(`paperwork.${kind}`);
  if (!job || !paperwork) {
    return <MissingRecordScreen title={title} />;
  }
  return (
    <FileViewer
      header={<DetailHeader title={title} />}
      file={paperwork.file}
      sharedFileName={formatSharedFileName(splitAddress(job.address).street, title, PDF_TYPE)}
      hasUnsentChanges={entries.some(
        entry => entry.status === 'pending' && paperwork.sourceIds.includes(entry.targetId),
      )}
    />
  );
}
