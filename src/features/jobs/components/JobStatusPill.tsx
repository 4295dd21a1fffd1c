import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasMaintenanceEnded, type JobStatus } from '../../../shared/domain/jobs';
import type { PortalJob } from '../../../shared/domain/records';
import { useToday } from '../../../shared/sync';
import { StatusPill, type Tone } from '../../../shared/ui';

const STATUS_TONES: Record<JobStatus, Tone> = {
  pre_construction: 'neutral',
  construction: 'info',
  handover: 'warning',
  maintenance: 'success',
  closed: 'neutral',
};

export function JobStatusPill({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('jobs');
  const today = useToday();
  // The replica holds the status as of its last pull, which can predate the end of maintenance.
  const status = hasMaintenanceEnded(job.maintenanceEndsOn, today) ? 'closed' : job.status;
  return <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
