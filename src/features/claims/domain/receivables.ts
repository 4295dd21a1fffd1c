import dayjs from 'dayjs';
import { BUSINESS_DATE_FORMAT } from '../../../shared/domain/dates';
import { sortBy } from '../../../shared/lib/collections';
import { type ClaimView, isUnpaid } from './claimViews';
import { sumBalances } from './jobAccount';

const AGE_RANGES = [
  { key: 'over90', minDays: 91, maxDays: Infinity },
  { key: 'upTo90', minDays: 61, maxDays: 90 },
  { key: 'upTo60', minDays: 31, maxDays: 60 },
  { key: 'upTo30', minDays: 1, maxDays: 30 },
  { key: 'current', minDays: -Infinity, maxDays: 0 },
] as const;

export interface AgeGroup {
  key: (typeof AGE_RANGES)[number]['key'];
  claims: ClaimView[];
  total: string;
}

/** Groups the unpaid claims by days overdue, oldest first. */
export function groupByAge(claims: readonly ClaimView[]): AgeGroup[] {
  const unpaidClaims = sortBy(claims.filter(isUnpaid), claim => claim.ageDays, 'descending');
  return AGE_RANGES.map(({ key, minDays, maxDays }) => {
    const groupClaims = unpaidClaims.filter(({ ageDays }) => ageDays >= minDays && ageDays <= maxDays);
    return { key, claims: groupClaims, total: sumBalances(groupClaims) };
  });
}

export interface AccountingPeriod {
  key: 'thisMonth' | 'lastMonth' | 'thisQuarter' | 'lastQuarter';
  startDate: string;
  endDate: string;
}

export function listAccountingPeriods(today: string): AccountingPeriod[] {
  const monthStart = dayjs(today).startOf('month');
  const quarterStart = monthStart.subtract(monthStart.month() % 3, 'month');
  const buildPeriod = (
    key: AccountingPeriod['key'],
    start: dayjs.Dayjs,
    monthCount: number,
  ): AccountingPeriod => ({
    key,
    startDate: start.format(BUSINESS_DATE_FORMAT),
    endDate: start.add(monthCount, 'month').subtract(1, 'day').format(BUSINESS_DATE_FORMAT),
  });
  return [
    buildPeriod('thisMonth', monthStart, 1),
    buildPeriod('lastMonth', monthStart.subtract(1, 'month'), 1),
    buildPeriod('thisQuarter', quarterStart, 3),
    buildPeriod('lastQuarter', quarterStart.subtract(3, 'month'), 3),
  ];
}
