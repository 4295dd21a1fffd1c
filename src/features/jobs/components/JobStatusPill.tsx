import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobStatus } from '../../../shared/domain/jobs';
import type { PortalJob } from '../../../shared/domain/records';
import { useToday } from '../../../shared/sync';
import { StatusPill, type Tone } from '../../../shared/ui';
import { getJobStatus } from '../domain/jobStatus';

const STATUS_TONES: Record<JobStatus, Tone> = {
  pre_construction: 'neutral',
  construction: 'info',
  handover: 'warning',
  maintenance: 'success',
  closed: 'neutral',
};

export function JobStatusPill({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('jobs');
  const status = getJobStatus(job, useToday());
  return <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
