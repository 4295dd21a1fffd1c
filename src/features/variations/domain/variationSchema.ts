import { t } from 'i18next';
import { z } from 'zod';
import type { Variation } from '../../../shared/domain/records';
import {
  allowBlank,
  createIntegerSchema,
  createRequiredTextSchema,
} from '../../../shared/forms/fieldSchemas';
import { exceedsMaxAmount, type LineItem } from '../../lineItems';

const MAX_REASON_LENGTH = 2000;
const MAX_EXTRA_WORKING_DAYS = 365;

export type VariationFields = Pick<Variation, 'reason' | 'items' | 'extraWorkingDays'>;
export type VariationFormValues = Pick<Variation, 'reason' | 'items'> & { extraWorkingDays: string };

export function createVariationSchema(): z.ZodType<VariationFields, VariationFormValues> {
  return z.object({
    reason: createRequiredTextSchema(t('variations:editor.reasonRequired'), MAX_REASON_LENGTH),
    items: z.custom<LineItem[]>(),
    extraWorkingDays: allowBlank(createIntegerSchema(0, MAX_EXTRA_WORKING_DAYS)).transform(
      count => count ?? 0,
    ),
  });
}

export function toFormValues({
  reason = '',
  items = [],
  extraWorkingDays,
}: Partial<VariationFields>): VariationFormValues {
  return { reason, items, extraWorkingDays: extraWorkingDays ? String(extraWorkingDays) : '' };
}

/** The message for a rule that belongs to no single field. An empty draft can be saved but not sent. */
export function findItemsError(
  { items, extraWorkingDays }: VariationFields,
  isSending: boolean,
): string | null {
  if (exceedsMaxAmount(items)) {
    return t('lineItems:errors.quote_total_too_large');
  }
  return isSending && items.length === 0 && extraWorkingDays === 0
    ? t('variations:errors.variation_empty')
    : null;
}
