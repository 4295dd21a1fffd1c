import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobProgress } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { StatusPill } from '../../../shared/ui';
import { useJobTiming } from '../hooks/useJobTiming';
import { JobStatusPill } from './JobStatusPill';

/** "On track" or "3 days late". A job with no due date to compare with shows its status instead. */
export function JobSchedulePill({ job, progress }: { job: Job; progress: JobProgress }): ReactNode {
  const { t } = useTranslation('jobs');
  const { lateDayCount } = useJobTiming(job);
  if (lateDayCount > 0) {
    return <StatusPill label={t('schedule.late', { count: lateDayCount })} tone="danger" />;
  }
  if (progress.currentStage && job.dueFinish) {
    return <StatusPill label={t('schedule.onTrack')} tone="success" />;
  }
  return <JobStatusPill job={job} />;
}
