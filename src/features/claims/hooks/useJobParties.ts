import { splitAddress } from '../../../shared/domain/text';
import { useJob, useRecord } from '../../../shared/sync';
import { useOwnerNames } from '../../owners';

/** `customerName` names both owners of a joint job, and is undefined for a customer. */
export function useJobParties(jobId: string): { street: string; customerName: string | undefined } {
  const address = useJob(jobId)?.address ?? '';
  const staffJob = useRecord('job', jobId);
  const lead = useRecord('lead', staffJob?.leadId);
  const ownerNames = useOwnerNames(staffJob);
  return {
    street: splitAddress(address).street,
    customerName: staffJob?.jointOwnerId ? ownerNames : lead?.name,
  };
}
