import { useTranslation } from 'react-i18next';
import { calculateJobProgress, type JobProgress } from '../../../shared/domain/jobs';
import type { PortalJob, PortalJobStage, PortalNote } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useCompany, useRecordsBy } from '../../../shared/sync';
import type { ListSection } from '../../../shared/ui';
import { useCustomerJob } from '../../customerJob';

interface ProgressViewModel {
  job: PortalJob | undefined;
  subtitle: string;
  progress: JobProgress;
  /** The stages, then the shared notes that belong to no stage. */
  sections: ListSection<PortalJobStage | PortalNote>[];
}

export function useProgressScreen(): ProgressViewModel {
  const { t } = useTranslation('jobs');
  const company = useCompany();
  const { job } = useCustomerJob();
  const progress = calculateJobProgress(useRecordsBy('portalJobStage', 'jobId', job?.id));
  const generalNotes = useRecordsBy('portalNote', 'jobId', job?.id).filter(note => !note.stageId);
  return {
    job,
    subtitle: job ? splitAddress(job.address).street : company.name,
    progress,
    sections: [
      { key: 'stages', data: progress.orderedStages },
      {
        key: 'notes',
        title: t('progress.generalNotes'),
        data: sortBy(generalNotes, note => note.createdAt, 'descending'),
      },
    ],
  };
}
