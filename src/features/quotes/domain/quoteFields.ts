import type { Quote } from '../../../shared/domain/records';
import type { LineItem } from './lineItems';
import { calculateQuoteTotals } from './quoteTotals';

/** The editable part of a quote. */
export interface QuoteFields {
  items: LineItem[];
  discount: string;
}

export const BLANK_QUOTE: QuoteFields = { items: [], discount: '0.00' };

export function toQuoteFields({ items, discount }: Quote): QuoteFields {
  return { items: (items ?? []).map(({ sort, ...item }) => item), discount };
}

/** Adds the values that the server derives from `QuoteFields`. */
export function toRecordFields({
  items,
  discount,
}: QuoteFields): Pick<Quote, 'items' | 'discount' | 'subtotal' | 'total'> {
  return {
    items: items.map((item, sort) => ({ ...item, sort })),
    discount,
    ...calculateQuoteTotals(items, discount),
  };
}
