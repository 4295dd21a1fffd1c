import { useMemo } from 'react';
import { useRecord, useRecordsBy, useToday } from '../../../shared/sync';
import { buildJobAccount, type JobAccount } from '../domain/jobAccount';

/** Staff and customers compute it from the same records, so they see the same figures. */
export function useJobAccount(jobId: string): JobAccount | undefined {
  const schedule = useRecord('claimSchedule', jobId);
  const claims = useRecordsBy('claim', 'jobId', jobId);
  const payments = useRecordsBy('payment', 'jobId', jobId);
  const variations = useRecordsBy('variation', 'jobId', jobId);
  const today = useToday();
  return useMemo(
    () => schedule && buildJobAccount({ schedule, claims, payments, variations }, today),
    [schedule, claims, payments, variations, today],
  );
}
