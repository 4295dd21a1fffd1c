import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';
import type { Schemas } from '../../../shared/api';
import { MAX_AMOUNT, parseDecimal } from '../../../shared/domain/money';
import {
  createDecimalSchema,
  createIntegerSchema,
  createMoneySchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../../shared/forms/fieldSchemas';
import { calculateLineTotal } from './quoteTotals';

export const MAX_ITEM_COUNT = 1000;
const DESCRIPTION_LIMIT = 2000;
const QUANTITY_DECIMAL_PLACES = 3;
const MAX_QUANTITY = '999999999.999';

export type LineItem = Omit<Schemas['QuoteItemRecord'], 'sort'>;
/** `position` is the one-based index that users see. */
type LineItemFormOutput = Omit<LineItem, 'id'> & { position: number };
export type LineItemFormValues = Record<keyof LineItemFormOutput, string>;

export function exceedsMaxAmount(amount: string): boolean {
  return new Big(amount).gt(MAX_AMOUNT);
}

export function createLineItemSchema(maxPosition: number): z.ZodType<LineItemFormOutput, LineItemFormValues> {
  return z.object({
    description: createRequiredTextSchema(t('quotes:item.descriptionRequired'), DESCRIPTION_LIMIT),
    // Padded as the server pads it, so that an item saved unchanged compares equal.
    qty: createRequiredTextSchema(t('quotes:item.qtyRequired'))
      .pipe(createDecimalSchema(QUANTITY_DECIMAL_PLACES, MAX_QUANTITY))
      .transform(qty => new Big(qty).toFixed(QUANTITY_DECIMAL_PLACES)),
    unit: createTextSchema(),
    unitPrice: createRequiredTextSchema(t('quotes:item.unitPriceRequired')).pipe(createMoneySchema()),
    position: createIntegerSchema(1, maxPosition),
  });
}

/** Returns null while either text is not a number. */
export function calculateTypedLineTotal(qtyText: string, unitPriceText: string): string | null {
  const qty = parseDecimal(qtyText);
  const unitPrice = parseDecimal(unitPriceText);
  return qty && unitPrice && calculateLineTotal({ qty: qty.toFixed(), unitPrice: unitPrice.toFixed() });
}

/** Omits trailing zeros: "1.500" becomes "1.5". */
export function formatQuantity(qty: string): string {
  return new Big(qty).toFixed();
}

/** "42 m × $118.50" */
export function formatRate({ qty, unit }: LineItem, formattedUnitPrice: string): string {
  return [formatQuantity(qty), unit, '×', formattedUnitPrice].filter(Boolean).join(' ');
}

/** Adds, replaces or moves `item`. The other items keep their identity, so their rows do not re-render. */
export function upsertItem(items: readonly LineItem[], item: LineItem, index: number): LineItem[] {
  const otherItems = items.filter(({ id }) => id !== item.id);
  return [...otherItems.slice(0, index), item, ...otherItems.slice(index)];
}
