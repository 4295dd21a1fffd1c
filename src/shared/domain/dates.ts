import dayjs from 'dayjs';

export const BUSINESS_DATE_FORMAT = 'YYYY-MM-DD';

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function toBusinessDate(instant: Date | string, timeZone: string): string {
  const dateFormat =
    dateFormatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormatsByTimeZone.set(timeZone, dateFormat);
  const [month, day, year] = dateFormat.format(new Date(instant)).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(BUSINESS_DATE_FORMAT);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs(endDate).diff(startDate, 'day');
}
