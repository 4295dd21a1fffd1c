import type { HolidayCalendar, Shutdown } from './records';

const MS_PER_DAY = 86_400_000;
// Day 0, 1970-01-01, was a Thursday.
const WEEKEND_REMAINDERS = [2, 3];

/** Days since 1970-01-01. Planning 400 jobs steps over too many dates for a date library. */
export function toDayNumber(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

function toDate(dayNumber: number): string {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function getPreviousDate(date: string): string {
  return toDate(toDayNumber(date) - 1);
}

/** Monday to Friday, except public holidays and shutdowns. */
export class WorkingDays {
  private readonly nonWorkingDays = new Set<number>();

  constructor(
    calendars: readonly Pick<HolidayCalendar, 'holidays'>[],
    shutdowns: readonly Pick<Shutdown, 'startDate' | 'endDate'>[],
  ) {
    for (const holiday of calendars.flatMap(calendar => calendar.holidays)) {
      this.nonWorkingDays.add(toDayNumber(holiday.date));
    }
    for (const { startDate, endDate } of shutdowns) {
      const lastDay = toDayNumber(endDate);
      for (let day = toDayNumber(startDate); day <= lastDay; day += 1) {
        this.nonWorkingDays.add(day);
      }
    }
  }

  /** Returns the working day `dayCount` after `start`, or `start` itself for 0. */
  addDays(start: string, dayCount: number): string {
    let day = toDayNumber(start);
    for (let remainingCount = Math.abs(dayCount); remainingCount > 0; remainingCount -= 1) {
      do {
        day += Math.sign(dayCount);
      } while (!this.isWorkingDay(day));
    }
    return toDate(day);
  }

  /** Counts the working days in the interval (`after`, `until`]. */
  countDays(after: string, until: string): number {
    const lastDay = toDayNumber(until);
    let dayCount = 0;
    for (let day = toDayNumber(after) + 1; day <= lastDay; day += 1) {
      dayCount += this.isWorkingDay(day) ? 1 : 0;
    }
    return dayCount;
  }

  private isWorkingDay(day: number): boolean {
    return !WEEKEND_REMAINDERS.includes(day % 7) && !this.nonWorkingDays.has(day);
  }
}
