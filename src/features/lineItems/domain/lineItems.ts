import type { Schemas } from '../../../shared/api';
import type { PriceListItem } from '../../../shared/domain/records';
import { generateId } from '../../../shared/lib/generateId';

export const MAX_ITEM_COUNT = 1000;

export type LineItem = Schemas['LineItem'];
export type LineKind = Schemas['LineKind'];

export const LINE_KINDS: readonly LineKind[] = ['standard', 'prime_cost', 'provisional_sum', 'credit'];
/** `unitPrice` is null where it is hidden from a customer. */
export type DisplayLine = Omit<LineItem, 'unitPrice'> & { unitPrice: string | null };

export function hasPrice(line: DisplayLine): line is LineItem {
  return line.unitPrice !== null;
}

export function isAllowance({ kind }: Pick<LineItem, 'kind'>): boolean {
  return kind === 'prime_cost' || kind === 'provisional_sum';
}

/** The line keeps no reference to the price list, so a later price change does not alter it. */
export function copyPriceListItem({ section, kind, description, unit, unitPrice }: PriceListItem): LineItem {
  return { id: generateId(), section, kind, description, qty: '1.000', unit, unitPrice };
}
