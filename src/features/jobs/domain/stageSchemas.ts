import { t } from 'i18next';
import { z } from 'zod';
import type { JobStage } from '../../../shared/domain/records';
import { createRequiredTextSchema, LONG_TEXT_LIMIT } from '../../../shared/forms/fieldSchemas';

export type PlannedDates = Pick<JobStage, 'plannedStart' | 'plannedEnd'>;

export interface ReopenFields {
  reason: string;
}

export function createPlannedDatesSchema(): z.ZodType<PlannedDates, PlannedDates> {
  return z
    .object({ plannedStart: z.string().nullable(), plannedEnd: z.string().nullable() })
    .refine(({ plannedStart, plannedEnd }) => !plannedStart || !plannedEnd || plannedStart <= plannedEnd, {
      path: ['plannedEnd'],
      error: t('jobs:errors.end_before_start'),
    });
}

export function createReopenSchema(): z.ZodType<ReopenFields, ReopenFields> {
  return z.object({ reason: createRequiredTextSchema(t('jobs:reopen.reasonRequired'), LONG_TEXT_LIMIT) });
}
