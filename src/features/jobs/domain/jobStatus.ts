import { hasMaintenanceEnded, type JobStatus } from '../../../shared/domain/jobs';
import type { PortalJob } from '../../../shared/domain/records';

/** `job.status` is as of the last pull, which can predate the end of maintenance. */
export function getJobStatus(job: PortalJob, today: string): JobStatus {
  return hasMaintenanceEnded(job.maintenanceEndsOn, today) ? 'closed' : job.status;
}
