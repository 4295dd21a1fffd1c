import { useMemo } from 'react';
import type { EventRecord } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { useCurrentMember, useRecordsBy } from '../../../shared/sync';

interface Updates {
  /** Newest first, so the unread ones lead. */
  updates: EventRecord[];
  unreadCount: number;
}

export function countUnread(updates: readonly EventRecord[], readAt: string | null): number {
  return updates.filter(update => update.createdAt > (readAt ?? '')).length;
}

export function useUnreadUpdateCount(): number {
  const updates = useRecordsBy('event', 'isRecipient', true);
  const { updatesReadAt } = useCurrentMember();
  return useMemo(() => countUnread(updates, updatesReadAt), [updates, updatesReadAt]);
}

export function useUpdates(): Updates {
  const events = useRecordsBy('event', 'isRecipient', true);
  const updates = useMemo(() => sortBy(events, event => event.createdAt, 'descending'), [events]);
  return { updates, unreadCount: useUnreadUpdateCount() };
}
