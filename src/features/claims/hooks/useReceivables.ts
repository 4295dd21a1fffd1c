import { useMemo } from 'react';
import { groupByJob } from '../../../shared/lib/collections';
import { useRecords, useToday } from '../../../shared/sync';
import type { ClaimView } from '../domain/claimViews';
import { buildJobAccount, isSettled, sumBalances } from '../domain/jobAccount';
import { type AgeGroup, groupByAge } from '../domain/receivables';

export interface Receivables {
  drafts: ClaimView[];
  ageGroups: AgeGroup[];
  total: string;
  overdueTotal: string;
  overdueCount: number;
}

/** Without `isEnabled`, no account is calculated and the result is empty. */
export function useReceivables(isEnabled = true): Receivables {
  const schedules = useRecords('claimSchedule');
  const claims = useRecords('claim');
  const payments = useRecords('payment');
  const variations = useRecords('variation');
  const today = useToday();
  return useMemo(() => {
    const claimsByJob = groupByJob(claims);
    const paymentsByJob = groupByJob(payments);
    const variationsByJob = groupByJob(variations);
    const accounts = (isEnabled ? schedules : []).flatMap(schedule => {
      const records = {
        schedule,
        claims: claimsByJob.get(schedule.jobId) ?? [],
        payments: paymentsByJob.get(schedule.jobId) ?? [],
        variations: variationsByJob.get(schedule.jobId) ?? [],
      };
      return isSettled(records) ? [] : buildJobAccount(records, today);
    });
    const invoicedClaims = accounts.flatMap(account => account.invoicedClaims);
    const overdueClaims = invoicedClaims.filter(claim => claim.state === 'overdue');
    return {
      drafts: accounts.flatMap(account => account.drafts),
      ageGroups: groupByAge(invoicedClaims),
      total: sumBalances(invoicedClaims),
      overdueTotal: sumBalances(overdueClaims),
      overdueCount: overdueClaims.length,
    };
  }, [isEnabled, schedules, claims, payments, variations, today]);
}
