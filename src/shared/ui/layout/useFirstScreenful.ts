import { startTransition, useEffect, useState } from 'react';

/**
 * When `filterKey` changes, returns only the first `itemCount` items of each section for one render.
 * Otherwise a list would replace its whole window of rows before it painted any of them.
 */
export function useFirstScreenful<Section extends { data: readonly unknown[] }>(
  sections: Section[],
  filterKey: string | undefined,
  itemCount: number,
): Section[] {
  const [paintedKey, setPaintedKey] = useState(filterKey);
  useEffect(() => startTransition(() => setPaintedKey(filterKey)), [filterKey]);
  return paintedKey === filterKey
    ? sections
    : sections.map(section => ({ ...section, data: section.data.slice(0, itemCount) }));
}
