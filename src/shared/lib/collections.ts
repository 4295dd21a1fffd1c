/** Returns a sorted copy. Strings compare by code unit, which orders timestamps and dates. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
  direction: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const sign = direction === 'ascending' ? 1 : -1;
  return items
    .map(item => ({ item, key: getKey(item) }))
    .sort((first, second) => {
      if (first.key === second.key) {
        return 0;
      }
      return first.key < second.key ? -sign : sign;
    })
    .map(({ item }) => item);
}

/** Returns the first `count` items in the order of `isBefore`, without sorting the rest. */
export function selectFirst<Item>(
  items: readonly Item[],
  count: number,
  isBefore: (first: Item, second: Item) => boolean,
): Item[] {
  const firstItems: Item[] = [];
  for (const item of items) {
    const lastItem = firstItems[count - 1];
    if (lastItem === undefined || isBefore(item, lastItem)) {
      const index = firstItems.findIndex(firstItem => isBefore(item, firstItem));
      firstItems.splice(index === -1 ? firstItems.length : index, 0, item);
      firstItems.splice(count);
    }
  }
  return firstItems;
}

export function countBy<Item, Key extends string>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Partial<Record<Key, number>> {
  const counts: Partial<Record<Key, number>> = {};
  for (const item of items) {
    const key = getKey(item);
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

export function groupByJob<Row extends { jobId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  const rowsByJob = new Map<string, Row[]>();
  for (const row of rows) {
    const jobRows = rowsByJob.get(row.jobId) ?? [];
    jobRows.push(row);
    rowsByJob.set(row.jobId, jobRows);
  }
  return rowsByJob;
}
