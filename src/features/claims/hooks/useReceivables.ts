import { useMemo } from 'react';
import { useRecords, useToday } from '../../../shared/sync';
import type { ClaimView } from '../domain/claimViews';
import { buildJobAccount, sumBalances } from '../domain/jobAccount';
import { type AgeGroup, groupByAge } from '../domain/receivables';

export interface Receivables {
  drafts: ClaimView[];
  ageGroups: AgeGroup[];
  total: string;
  overdueTotal: string;
  overdueCount: number;
}

function groupByJob<Row extends { jobId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  const rowsByJob = new Map<string, Row[]>();
  for (const row of rows) {
    rowsByJob.set(row.jobId, [...(rowsByJob.get(row.jobId) ?? []), row]);
  }
  return rowsByJob;
}

export function useReceivables(): Receivables {
  const schedules = useRecords('claimSchedule');
  const claims = useRecords('claim');
  const payments = useRecords('payment');
  const variations = useRecords('variation');
  const today = useToday();
  return useMemo(() => {
    const claimsByJob = groupByJob(claims);
    const paymentsByJob = groupByJob(payments);
    const variationsByJob = groupByJob(variations);
    const accounts = schedules.map(schedule => {
      const records = {
        schedule,
        claims: claimsByJob.get(schedule.jobId) ?? [],
        payments: paymentsByJob.get(schedule.jobId) ?? [],
        variations: variationsByJob.get(schedule.jobId) ?? [],
      };
      return buildJobAccount(records, today);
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
  }, [schedules, claims, payments, variations, today]);
}
