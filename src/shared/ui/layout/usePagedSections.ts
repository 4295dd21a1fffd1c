import { startTransition, useEffect, useState } from 'react';

const PAGE_ITEM_COUNT = 100;

interface Section {
  data: readonly unknown[];
}

/** Drops the sections that are left with no item. */
function truncateSections<ListSection extends Section>(
  sections: readonly ListSection[],
  itemCount: number,
): ListSection[] {
  let remainingCount = itemCount;
  return sections.flatMap(section => {
    const data = section.data.slice(0, remainingCount);
    remainingCount -= data.length;
    return data.length > 0 ? { ...section, data } : [];
  });
}

/**
 * Hands a list its items a page at a time, because it mounts every item if it misjudges its window.
 * After a change of `filterKey`, the first render has only a screenful, so that the results paint sooner.
 */
export function usePagedSections<ListSection extends Section>(
  sections: readonly ListSection[],
  filterKey: string | undefined,
  screenfulCount: number,
): { visibleSections: ListSection[]; addPage(): void } {
  const [paging, setPaging] = useState({ filterKey, itemCount: PAGE_ITEM_COUNT });
  const isNewFilter = paging.filterKey !== filterKey;

  useEffect(() => {
    if (isNewFilter) {
      startTransition(() => setPaging({ filterKey, itemCount: PAGE_ITEM_COUNT }));
    }
  }, [filterKey, isNewFilter]);

  function addPage(): void {
    const totalCount = sections.reduce((sum, section) => sum + section.data.length, 0);
    if (!isNewFilter && paging.itemCount <= totalCount) {
      setPaging({ filterKey, itemCount: paging.itemCount + PAGE_ITEM_COUNT });
    }
  }

  return {
    visibleSections: truncateSections(sections, isNewFilter ? screenfulCount : paging.itemCount),
    addPage,
  };
}
