import { t } from 'i18next';
import type { z } from 'zod';
import type { PriceListItem } from '../../../shared/domain/records';
import { allowBlank, createTextSchema } from '../../../shared/forms/fieldSchemas';
import { createLineFieldsSchema } from '../../lineItems';

export type PriceListFields = Omit<PriceListItem, 'id' | 'companyId'>;
export type PriceListFormValues = Omit<PriceListFields, 'code'> & { code: string };

/** `itemId` is the item being edited, which may keep its own code. */
export function createPriceListItemSchema(
  items: readonly PriceListItem[],
  itemId: string | undefined,
): z.ZodType<PriceListFields, PriceListFormValues> {
  function isCodeUnused(code: string): boolean {
    return !items.some(item => item.id !== itemId && item.code?.toLowerCase() === code.toLowerCase());
  }

  return createLineFieldsSchema().extend({
    code: allowBlank(createTextSchema().refine(isCodeUnused, t('priceList:errors.price_list_code_in_use'))),
  });
}
