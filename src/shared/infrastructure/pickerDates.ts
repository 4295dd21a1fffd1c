import dayjs from 'dayjs';
import { BUSINESS_DATE_FORMAT } from '../domain/dates';

/** Returns local noon, which no daylight-saving shift moves to another day. */
export function parsePickerDate(date: string): Date {
  return dayjs(date).hour(12).toDate();
}

/** Reads the local day. `toISOString` would return the previous day on a morning east of UTC. */
export function formatPickerDate(date: Date): string {
  return dayjs(date).format(BUSINESS_DATE_FORMAT);
}
