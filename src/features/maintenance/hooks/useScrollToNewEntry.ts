import { type RefObject, useRef } from 'react';
import { type FlatList, Keyboard } from 'react-native';
import type { HistoryEntry } from '../domain/requestHistory';

interface NewEntryScroll {
  listRef: RefObject<FlatList<HistoryEntry> | null>;
  /** Call it before adding an entry. The list scrolls to its end once that entry is laid out. */
  expectNewEntry(): void;
  onContentSizeChange(width: number, height: number): void;
}

export function useScrollToNewEntry(): NewEntryScroll {
  const listRef = useRef<FlatList<HistoryEntry>>(null);
  const isExpectingEntryRef = useRef(false);
  return {
    listRef,
    expectNewEntry() {
      isExpectingEntryRef.current = true;
      Keyboard.dismiss();
    },
    onContentSizeChange(_width, height) {
      if (isExpectingEntryRef.current) {
        isExpectingEntryRef.current = false;
        // scrollToEnd would estimate the height of the new row, which may not be measured yet.
        listRef.current?.scrollToOffset({ offset: height });
      }
    },
  };
}
