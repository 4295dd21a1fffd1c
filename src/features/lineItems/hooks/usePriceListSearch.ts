import { useMemo, useState } from 'react';
import type { PriceListItem } from '../../../shared/domain/records';
import { createSearchMatcher, normalizeForSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useRecords } from '../../../shared/sync';

interface PriceListSearch {
  itemCount: number;
  /** Ordered by section, then by description. */
  matches: PriceListItem[];
  query: string;
  setQuery(query: string): void;
}

export function usePriceListSearch(): PriceListSearch {
  const items = useRecords('priceListItem');
  const [query, setQuery] = useState('');

  const searchIndex = useMemo(() => {
    const entries = items.map(item => ({
      item,
      text: normalizeForSearch([item.section, item.description, item.code].join('\n')),
    }));
    return sortBy(entries, entry => entry.text);
  }, [items]);

  const matches = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return searchIndex.filter(entry => matchesQuery(entry.text)).map(entry => entry.item);
  }, [searchIndex, query]);

  return { itemCount: items.length, matches, query, setQuery };
}
