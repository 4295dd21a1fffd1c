import { useMemo } from 'react';
import { sumMoney } from '../../../shared/domain/money';
import type { PortalJob } from '../../../shared/domain/records';
import { useJob, useRecord, useRecordsBy } from '../../../shared/sync';
import { type Allowance, listAllowances } from '../domain/allowances';
import { sumApproved } from '../domain/variationRules';

export interface Contract {
  job: PortalJob;
  snapshot: { taxRate: string } | null;
  originalPrice: string;
  approvedTotal: string;
  currentPrice: string;
}

/** The job's accepted quote and approved variations, for staff or its customer. */
export function useContract(jobId: string | undefined): Contract | undefined {
  const job = useJob(jobId);
  const staffQuote = useRecord('quote', job?.quoteId);
  const quote = useRecord('portalQuote', job?.quoteId) ?? staffQuote;
  const approvedTotal = sumApproved(useRecordsBy('variation', 'jobId', jobId));
  if (!job || !quote) {
    return undefined;
  }
  const currentPrice = sumMoney([quote.total, approvedTotal]);
  return { job, snapshot: quote.snapshot, originalPrice: quote.total, approvedTotal, currentPrice };
}

/** Empty for a customer, whose replica has no `job` records. */
export function useAllowances(jobId: string): Allowance[] {
  const items = useRecord('quote', useRecord('job', jobId)?.quoteId)?.items;
  const costs = useRecordsBy('allowanceCost', 'jobId', jobId);
  const variations = useRecordsBy('variation', 'jobId', jobId);
  return useMemo(() => listAllowances(items ?? [], costs, variations), [items, costs, variations]);
}
