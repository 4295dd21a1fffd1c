import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import {
  DetailHeader,
  ErrorState,
  IconButton,
  MissingRecordScreen,
  PendingPill,
  RecordHeading,
  Section,
  ShortcutGrid,
  Skeleton,
} from '../../../shared/ui';
import { EmailHoldNotice } from '../../emailHold';
import { NoteActions, NoteListLayout } from '../../notes';
import { JobFacts } from '../components/JobFacts';
import { JobFinishSummary } from '../components/JobFinishSummary';
import { JobSchedulePill } from '../components/JobSchedulePill';
import { StageTimeline } from '../components/StageTimeline';
import { useJobDetail } from '../hooks/useJobDetail';

function JobDetail({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('jobs');
  const {
    title,
    subtitle,
    progress,
    loadFailure,
    callAction,
    shortcuts,
    menuActions,
    openSchedule,
    retryLoad,
  } = useJobDetail(job);
  const loadingState = loadFailure ? <ErrorState message={loadFailure} onRetry={retryLoad} /> : <Skeleton />;
  return (
    <NoteListLayout
      jobId={job.id}
      header={<DetailHeader title={title} menuActions={menuActions} />}
      footer={<NoteActions jobId={job.id} stageId={progress.currentStage?.id} />}
      trailingContent={<JobFacts job={job} />}
    >
      <RecordHeading
        title={splitAddress(job.address).street}
        subtitle={subtitle}
        action={callAction && <IconButton {...callAction} variant="tinted" />}
      />
      <EmailHoldNotice jobId={job.id} subject="job" />
      <ShortcutGrid shortcuts={shortcuts} />
      <Section
        title={t('detail.stages')}
        action={
          <PendingPill recordId={job.id}>
            <JobSchedulePill job={job} progress={progress} />
          </PendingPill>
        }
      >
        <JobFinishSummary job={job} onPress={openSchedule} />
        {progress.orderedStages.length > 0 ? <StageTimeline progress={progress} /> : loadingState}
      </Section>
    </NoteListLayout>
  );
}

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactNode {
  const { t } = useTranslation('jobs');
  const job = useRecord('job', route.params.jobId);
  return job ? <JobDetail job={job} /> : <MissingRecordScreen title={t('detail.title')} />;
}
