import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventRecord } from '../../../shared/domain/records';
import { useCurrentMember, useMutate } from '../../../shared/sync';
import { type ListSection, useErrorToast } from '../../../shared/ui';
import { markUpdatesRead } from '../application/updateMutations';
import { countUnread, useUpdates } from './useUpdates';

/** Marks the updates as read. Those that were unread stay under "New" until the screen closes. */
export function useUpdatesScreen(): ListSection<EventRecord>[] {
  const { t } = useTranslation('updates');
  const mutate = useMutate();
  const showError = useErrorToast();
  const isFocused = useIsFocused();
  const { id: memberId, updatesReadAt } = useCurrentMember();
  const { updates, unreadCount } = useUpdates();
  const [initialReadAt] = useState(updatesReadAt);
  const newestUnreadAt = unreadCount > 0 ? updates[0]?.createdAt : undefined;

  useEffect(() => {
    if (isFocused && newestUnreadAt) {
      mutate(markUpdatesRead, { memberId, readAt: newestUnreadAt }).catch(showError);
    }
  }, [isFocused, newestUnreadAt, memberId, mutate, showError]);

  const newCount = countUnread(updates, initialReadAt);
  return [
    { key: 'new', title: t('new'), data: updates.slice(0, newCount) },
    { key: 'earlier', title: t('earlier'), data: updates.slice(newCount) },
  ];
}
