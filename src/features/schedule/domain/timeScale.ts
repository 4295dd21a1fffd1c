import dayjs from 'dayjs';
import { addDays, BUSINESS_DATE_FORMAT } from '../../../shared/domain/dates';
import type { JobStage } from '../../../shared/domain/records';
import { getPreviousDate, toDayNumber, type WorkingDays } from '../../../shared/domain/workingDays';

/** From the closest to the widest. */
export const ZOOM_LEVELS = ['weeks', 'months', 'fit'] as const;
export type ZoomLevel = (typeof ZOOM_LEVELS)[number];

const MIN_DAY_WIDTHS: Record<ZoomLevel, number> = { weeks: 14, months: 4, fit: 0 };
// One mistyped year must not squeeze every other bar into a line.
const MAX_MONTH_COUNT_FROM_FOCUS = 18;

/** It includes both of its dates. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

export interface TimeScale extends DateRange {
  dayWidth: number;
  width: number;
}

/** In points from the start of the scale. */
export interface Span {
  left: number;
  width: number;
}

export function hasChartDates({ plannedStart, plannedEnd, actualStart }: JobStage): boolean {
  return (plannedStart ?? plannedEnd ?? actualStart) !== null;
}

/** Returns the whole months that cover `focusDate` and the planned and actual dates of `stages`. */
export function calculateDateRange(stages: readonly JobStage[], focusDate: string): DateRange {
  let earliestDate = focusDate;
  let latestDate = focusDate;
  for (const { plannedStart, plannedEnd, actualStart, actualEnd } of stages) {
    for (const date of [plannedStart, plannedEnd, actualStart, actualEnd]) {
      earliestDate = date && date < earliestDate ? date : earliestDate;
      latestDate = date && date > latestDate ? date : latestDate;
    }
  }
  const focusMonth = dayjs(focusDate).startOf('month');
  const countMonthsTo = (date: string): number =>
    Math.min(Math.abs(dayjs(date).startOf('month').diff(focusMonth, 'month')), MAX_MONTH_COUNT_FROM_FOCUS);
  return {
    firstDate: focusMonth.subtract(countMonthsTo(earliestDate), 'month').format(BUSINESS_DATE_FORMAT),
    lastDate: focusMonth.add(countMonthsTo(latestDate), 'month').endOf('month').format(BUSINESS_DATE_FORMAT),
  };
}

/** The scale is never narrower than `viewportWidth`. */
export function createTimeScale(range: DateRange, zoomLevel: ZoomLevel, viewportWidth: number): TimeScale {
  const dayCount = toDayNumber(range.lastDate) - toDayNumber(range.firstDate) + 1;
  const width = Math.max(viewportWidth, dayCount * MIN_DAY_WIDTHS[zoomLevel]);
  return { ...range, dayWidth: width / dayCount, width };
}

/** Returns the position of `range`, clipped to the scale. */
export function calculateSpan(scale: TimeScale, { firstDate, lastDate }: DateRange): Span {
  const firstDay = toDayNumber(scale.firstDate);
  const toPosition = (day: number): number =>
    Math.min(scale.width, Math.max(0, (day - firstDay) * scale.dayWidth));
  const left = toPosition(toDayNumber(firstDate));
  return { left, width: Math.max(0, toPosition(toDayNumber(lastDate) + 1) - left) };
}

/** Returns the calendar periods that overlap `range`. A week starts on Monday. */
export function listPeriods(range: DateRange, unit: 'week' | 'month' | 'year'): DateRange[] {
  const firstDay = dayjs(range.firstDate);
  let start = unit === 'week' ? firstDay.subtract(1, 'day').day(1) : firstDay.startOf(unit);
  const periods: DateRange[] = [];
  while (!start.isAfter(range.lastDate)) {
    const nextStart = start.add(1, unit);
    periods.push({
      firstDate: start.format(BUSINESS_DATE_FORMAT),
      lastDate: getPreviousDate(nextStart.format(BUSINESS_DATE_FORMAT)),
    });
    start = nextStart;
  }
  return periods;
}

/** Returns each run of consecutive non-working days in `range`. */
export function listNonWorkingPeriods(range: DateRange, workingDays: WorkingDays): DateRange[] {
  const periods: DateRange[] = [];
  let workingDate = workingDays.addDays(range.firstDate, -1);
  while (workingDate < range.lastDate) {
    const nextWorkingDate = workingDays.addDays(workingDate, 1);
    const lastDate = getPreviousDate(nextWorkingDate);
    if (lastDate > workingDate) {
      periods.push({ firstDate: addDays(workingDate, 1), lastDate });
    }
    workingDate = nextWorkingDate;
  }
  return periods;
}

/** The periods that the axis labels, which depend on the room for a week's label. */
export function getAxisUnits(scale: TimeScale): { major: 'month' | 'year'; minor: 'week' | 'month' } {
  return scale.dayWidth >= MIN_DAY_WIDTHS.months
    ? { major: 'month', minor: 'week' }
    : { major: 'year', minor: 'month' };
}
