import { sortBy } from '../lib/collections';

interface OrderedRecord {
  id: string;
  order: number;
}

export function sortByOrder<Item extends OrderedRecord>(records: readonly Item[]): Item[] {
  return sortBy(records, record => record.order);
}

export function getNextOrder(records: readonly OrderedRecord[]): number {
  return Math.max(-1, ...records.map(record => record.order)) + 1;
}

/** Renumbers `records` from 0: those in `orderedIds` first, then the others in their current order. */
export function applyOrder(
  records: readonly OrderedRecord[],
  orderedIds: readonly string[],
): OrderedRecord[] {
  const indexById = new Map(orderedIds.map((id, index) => [id, index]));
  const sortedRecords = sortBy(sortByOrder(records), ({ id }) => indexById.get(id) ?? orderedIds.length);
  return sortedRecords.map(({ id }, order) => ({ id, order }));
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
