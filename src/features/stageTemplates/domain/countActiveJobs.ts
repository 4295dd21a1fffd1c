import { hasMaintenanceEnded } from '../../../shared/domain/jobs';
import type { Job, JobStage } from '../../../shared/domain/records';

/** Counts the jobs that own one of `stages` and are not closed on `today`. */
export function countActiveJobs(stages: readonly JobStage[], jobs: readonly Job[], today: string): number {
  const jobIds = new Set(stages.map(stage => stage.jobId));
  return jobs.filter(job => jobIds.has(job.id) && !hasMaintenanceEnded(job.maintenanceEndsOn, today)).length;
}
