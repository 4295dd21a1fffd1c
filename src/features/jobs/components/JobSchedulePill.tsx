import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobProgress } from '../../../shared/domain/jobs';
import type { PortalJob } from '../../../shared/domain/records';
import { useToday } from '../../../shared/sync';
import { StatusPill } from '../../../shared/ui';
import { countJobDaysLate } from '../domain/schedule';
import { JobStatusPill } from './JobStatusPill';

/** "On track" or "3 days late". A job with no due date to compare with shows its status instead. */
export function JobSchedulePill({ job, progress }: { job: PortalJob; progress: JobProgress }): ReactNode {
  const { t } = useTranslation('jobs');
  const lateDayCount = countJobDaysLate(progress.orderedStages, useToday());
  if (lateDayCount > 0) {
    return <StatusPill label={t('schedule.late', { count: lateDayCount })} tone="danger" />;
  }
  if (job.status === 'construction' && progress.currentStage?.plannedEnd) {
    return <StatusPill label={t('schedule.onTrack')} tone="success" />;
  }
  return <JobStatusPill job={job} />;
}
