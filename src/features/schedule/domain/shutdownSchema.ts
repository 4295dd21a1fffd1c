import { t } from 'i18next';
import { z } from 'zod';
import { countDaysBetween } from '../../../shared/domain/dates';
import type { Shutdown } from '../../../shared/domain/records';
import { createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';

const MAX_SHUTDOWN_DAY_COUNT = 365;

export type ShutdownFields = Pick<Shutdown, 'name' | 'startDate' | 'endDate'>;

export function createShutdownSchema(): z.ZodType<ShutdownFields, ShutdownFields> {
  return z
    .object({
      name: createRequiredTextSchema(t('schedule:shutdown.nameRequired')),
      startDate: z.string(),
      endDate: z.string(),
    })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: t('jobs:errors.end_before_start'),
    })
    .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_SHUTDOWN_DAY_COUNT, {
      path: ['endDate'],
      error: t('schedule:errors.shutdown_too_long'),
    });
}
