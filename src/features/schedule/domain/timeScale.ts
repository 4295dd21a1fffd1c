import dayjs from 'dayjs';
import { BUSINESS_DATE_FORMAT } from '../../../shared/domain/dates';
import type { JobStage } from '../../../shared/domain/records';
import { toDayNumber } from '../../../shared/domain/workingDays';

// One mistyped year must not squeeze every other bar into a line.
const MAX_MONTH_COUNT_FROM_TODAY = 18;
const MAX_TICK_COUNT = 6;

/** A range of whole months. `startDate` is inclusive and `endDate` exclusive. */
export interface TimeScale {
  startDate: string;
  endDate: string;
  /** The first day of each labelled month. */
  tickDates: string[];
}

/** Percentages of the scale's width. */
export interface Span {
  left: number;
  width: number;
}

/** Returns a scale that covers `today` and the planned and actual dates of `stages`. */
export function createTimeScale(stages: readonly JobStage[], today: string): TimeScale {
  let earliestDate = today;
  let latestDate = today;
  for (const { plannedStart, plannedEnd, actualStart, actualEnd } of stages) {
    for (const date of [plannedStart, plannedEnd, actualStart, actualEnd]) {
      earliestDate = date && date < earliestDate ? date : earliestDate;
      latestDate = date && date > latestDate ? date : latestDate;
    }
  }
  const thisMonth = dayjs(today).startOf('month');
  const countMonthsTo = (date: string): number =>
    Math.min(Math.abs(dayjs(date).startOf('month').diff(thisMonth, 'month')), MAX_MONTH_COUNT_FROM_TODAY);
  const firstMonth = thisMonth.subtract(countMonthsTo(earliestDate), 'month');
  const monthCount = countMonthsTo(earliestDate) + countMonthsTo(latestDate) + 1;
  const monthsPerTick = Math.ceil(monthCount / MAX_TICK_COUNT);
  const tickCount = Math.ceil(monthCount / monthsPerTick);
  const getTickDate = (index: number): string =>
    firstMonth.add(index * monthsPerTick, 'month').format(BUSINESS_DATE_FORMAT);
  return {
    startDate: getTickDate(0),
    endDate: getTickDate(tickCount),
    tickDates: Array.from({ length: tickCount }, (_, index) => getTickDate(index)),
  };
}

/** Returns the position of the days from `firstDate` to `lastDate` inclusive, clipped to the scale. */
export function calculateSpan(scale: TimeScale, firstDate: string, lastDate: string): Span {
  const startDay = toDayNumber(scale.startDate);
  const dayCount = toDayNumber(scale.endDate) - startDay;
  const toPercent = (day: number): number => Math.min(100, Math.max(0, (100 * (day - startDay)) / dayCount));
  const left = toPercent(toDayNumber(firstDate));
  return { left, width: Math.max(0, toPercent(toDayNumber(lastDate) + 1) - left) };
}
