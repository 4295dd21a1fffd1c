import { useRecord } from '../../../shared/sync';

/** Whether the server sends the job's customers no e-mail. It is always false on a customer's phone. */
export function useIsEmailHeld(jobId: string): boolean {
  return useRecord('job', jobId)?.isEmailHeld ?? false;
}
