import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';
import {
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../../shared/forms/fieldSchemas';
import type { LineItem, LineKind } from './lineItems';

const DESCRIPTION_LIMIT = 2000;
const QUANTITY_DECIMAL_PLACES = 3;
const MAX_QUANTITY = '999999999.999';

type LineFields = Omit<LineItem, 'id' | 'qty'>;
type LineFieldsShape = { [Name in keyof LineFields]: z.ZodType<LineFields[Name], LineFields[Name]> };
/** `position` is the one-based index within the section. */
type LineItemFormOutput = Omit<LineItem, 'id'> & { position: number };
export type LineItemFormValues = Omit<LineItem, 'id'> & { position: string };

/** The fields that a line shares with a price list item. */
export function createLineFieldsSchema(): z.ZodObject<LineFieldsShape> {
  return z.object({
    description: createRequiredTextSchema(t('lineItems:item.descriptionRequired'), DESCRIPTION_LIMIT),
    unit: createTextSchema(),
    unitPrice: createRequiredTextSchema(t('lineItems:item.unitPriceRequired')).pipe(createMoneySchema()),
    section: createTextSchema(),
    kind: z.custom<LineKind>(),
  });
}

export function createLineItemSchema(maxPosition: number): z.ZodType<LineItemFormOutput, LineItemFormValues> {
  return createLineFieldsSchema().extend({
    // Padded as the server pads it, so that an item saved unchanged compares equal.
    qty: createRequiredTextSchema(t('lineItems:item.qtyRequired'))
      .pipe(createDecimalSchema(QUANTITY_DECIMAL_PLACES, MAX_QUANTITY))
      .transform(qty => new Big(qty).toFixed(QUANTITY_DECIMAL_PLACES)),
    position: createIntegerSchema(1, maxPosition),
  });
}
