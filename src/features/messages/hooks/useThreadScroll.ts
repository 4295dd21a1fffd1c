import { type RefObject, useRef, useState } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { ThreadRow } from '../domain/threadRows';

const PAGE_ROW_COUNT = 16;
const MAX_INITIAL_SCROLL_INDEX = 60;
const SCROLLED_BACK_OFFSET = 400;

export interface ThreadScroll {
  listRef: RefObject<FlatList<ThreadRow> | null>;
  listProps: Pick<
    FlatListProps<ThreadRow>,
    'initialNumToRender' | 'onContentSizeChange' | 'onScrollToIndexFailed' | 'onScroll'
  >;
  isScrolledBack: boolean;
  scrollToNewest(): void;
}

/** Opens an inverted list of `rows` at the first unread message. */
export function useThreadScroll(rows: readonly ThreadRow[]): ThreadScroll {
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const [initialIndex] = useState(() =>
    Math.min(
      rows.findIndex(row => row.isFirstUnread),
      MAX_INITIAL_SCROLL_INDEX,
    ),
  );
  const hasScrolledRef = useRef(false);
  const [isScrolledBack, setIsScrolledBack] = useState(false);

  function scrollToUnread(): void {
    // In an inverted list, position 1 is the top of the screen.
    listRef.current?.scrollToIndex({ index: initialIndex, viewPosition: 1, animated: false });
  }

  return {
    listRef,
    listProps: {
      initialNumToRender: initialIndex + PAGE_ROW_COUNT,
      onContentSizeChange() {
        if (!hasScrolledRef.current && initialIndex >= 0) {
          hasScrolledRef.current = true;
          // The list's own height may be measured later in this frame.
          requestAnimationFrame(scrollToUnread);
        }
      },
      // The row is in the first render, so it is only waiting to be measured.
      onScrollToIndexFailed: () => requestAnimationFrame(scrollToUnread),
      onScroll: event => setIsScrolledBack(event.nativeEvent.contentOffset.y > SCROLLED_BACK_OFFSET),
    },
    isScrolledBack,
    scrollToNewest: () => listRef.current?.scrollToOffset({ offset: 0 }),
  };
}
