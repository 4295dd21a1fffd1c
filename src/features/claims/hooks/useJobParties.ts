import { splitAddress } from '../../../shared/domain/text';
import { useRecord } from '../../../shared/sync';

/** `customerName` is undefined for a customer. */
export function useJobParties(jobId: string): { street: string; customerName: string | undefined } {
  const job = useRecord('job', jobId);
  const portalJob = useRecord('portalJob', jobId);
  const lead = useRecord('lead', job?.leadId);
  return { street: splitAddress((job ?? portalJob)?.address ?? '').street, customerName: lead?.name };
}
