import type { PortalJob } from '../../domain/records';
import { useRecord } from './recordHooks';

/** The fields of a job that every role has: staff store it as `job`, and customers as `portalJob`. */
export function useJob(jobId: string | undefined): PortalJob | undefined {
  const staffView = useRecord('job', jobId);
  const customerView = useRecord('portalJob', jobId);
  return staffView ?? customerView;
}
