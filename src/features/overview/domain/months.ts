import dayjs from 'dayjs';
import { toBusinessDate } from '../../../shared/domain/dates';

export const PERIODS = ['year', 'quarter', 'month', 'all'] as const;

export type Period = (typeof PERIODS)[number];

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };
/** Sorts before every `YYYY-MM` month. */
const EARLIER_MONTHS = '';
// Every time zone's offset is a multiple of 15 minutes, and at most 14 hours ahead of UTC.
const OFFSET_STEP_MS = 15 * 60_000;
const MAX_OFFSET_MS = 14 * 60 * 60_000;

/** The `YYYY-MM` months up to that of `today`, newest first. */
export function listMonths(today: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => dayjs(today).subtract(index, 'month').format('YYYY-MM'));
}

/** A period is whole calendar months, and includes the current one. */
export function getFirstMonth(period: Period, today: string): string {
  return period === 'all'
    ? EARLIER_MONTHS
    : (listMonths(today, MONTH_COUNTS[period]).at(-1) ?? EARLIER_MONTHS);
}

/** The UTC time at which `month` starts in `timeZone`, to the minute, for comparison with timestamps. */
function findMonthStart(month: string, timeZone: string): string {
  const firstDate = `${month}-01`;
  let timeMs = Date.parse(firstDate) - MAX_OFFSET_MS;
  while (toBusinessDate(new Date(timeMs), timeZone) < firstDate) {
    timeMs += OFFSET_STEP_MS;
  }
  return new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DDThh:mm'.length);
}

/**
 * Returns a function that gives a timestamp's month in `timeZone`, or EARLIER_MONTHS if it precedes the
 * longest period. It compares strings, because formatting each of 20,000 dates with Intl is slow.
 */
export function createMonthResolver(today: string, timeZone: string): (timestamp: string) => string {
  const months = listMonths(today, MONTH_COUNTS.year).map(month => ({
    month,
    start: findMonthStart(month, timeZone),
  }));
  return timestamp => months.find(({ start }) => timestamp >= start)?.month ?? EARLIER_MONTHS;
}
