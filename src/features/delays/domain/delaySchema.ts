import { t } from 'i18next';
import { z } from 'zod';
import type { Delay } from '../../../shared/domain/records';
import { createDurationSchema, createTextSchema, LONG_TEXT_LIMIT } from '../../../shared/forms/fieldSchemas';

export const DELAY_CAUSES = [
  'rain',
  'weather',
  'materials',
  'trades',
  'inspection',
  'site',
  'customer',
  'other',
] as const satisfies Delay['cause'][];

export type DelayFields = Pick<
  Delay,
  'stageId' | 'cause' | 'dayCount' | 'occurredOn' | 'note' | 'sharedWithCustomer'
>;
export type DelayFormValues = Omit<DelayFields, 'dayCount'> & { dayCount: string };

export function createDelaySchema(): z.ZodType<DelayFields, DelayFormValues> {
  return z.object({
    stageId: z.string().min(1, t('delays:form.stageRequired')),
    cause: z.enum(DELAY_CAUSES),
    dayCount: createDurationSchema(),
    occurredOn: z.string(),
    note: createTextSchema(LONG_TEXT_LIMIT),
    sharedWithCustomer: z.boolean(),
  });
}
