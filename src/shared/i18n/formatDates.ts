import dayjs from 'dayjs';
import { t } from 'i18next';

// Each function takes a `YYYY-MM-DD` date or a timestamp. Timestamps are shown in the phone's time zone.

/** "18 Jun 2027" */
export function formatFullDate(date: string): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "18 Jun", with the year if the date is six months or more away. */
export function formatShortDate(date: string): string {
  return Math.abs(dayjs().diff(date, 'month')) < 6 ? dayjs(date).format('D MMM') : formatFullDate(date);
}

/** "Fri 18 Jun" */
export function formatWeekdayDate(date: string): string {
  return `${dayjs(date).format('ddd')} ${formatShortDate(date)}`;
}

/** "11–15 Jan" or "18 Jan–1 Feb" */
export function formatDateRange(startDate: string, endDate: string): string {
  const start = dayjs(startDate);
  if (start.isSame(endDate, 'day')) {
    return formatShortDate(endDate);
  }
  return `${start.format(start.isSame(endDate, 'month') ? 'D' : 'D MMM')}–${formatShortDate(endDate)}`;
}

/** "Today", "Yesterday", "Friday" within a week, or else "18 Jun". */
export function formatRelativeDate(date: string): string {
  const elapsedDays = dayjs().startOf('day').diff(dayjs(date).startOf('day'), 'day');
  if (elapsedDays === 0) {
    return t('dates.today');
  }
  if (elapsedDays === 1) {
    return t('dates.yesterday');
  }
  return elapsedDays > 1 && elapsedDays < 7 ? dayjs(date).format('dddd') : formatShortDate(date);
}

/** "9:12 am", with a no-break space. */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('h:mm\u00A0a');
}

/** "9:12 am" today, or else the relative date. */
export function formatRelativeTime(timestamp: string): string {
  return dayjs(timestamp).isSame(dayjs(), 'day') ? formatTime(timestamp) : formatRelativeDate(timestamp);
}
