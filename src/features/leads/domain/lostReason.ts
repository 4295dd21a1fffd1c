import { t } from 'i18next';
import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from '../../../shared/forms/fieldSchemas';

export const LOST_REASONS = [
  'price',
  'otherBuilder',
  'finance',
  'established',
  'notReady',
  'noResponse',
  'other',
] as const;

// Leaves room for the reason's label within the server's 200 characters.
const DETAILS_LIMIT = 160;

export function createLostReasonSchema(): z.ZodType<string, { reason: string; details: string }> {
  return z
    .object({
      reason: createRequiredTextSchema(t('leads:lost.reasonRequired')),
      details: createTextSchema(DETAILS_LIMIT),
    })
    .transform(({ reason, details }) => [reason, details].filter(Boolean).join(': '));
}
