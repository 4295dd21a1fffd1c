import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { Message } from '../../../shared/domain/records';
import { useServices } from '../../../shared/ports';
import { useMutate, useRecordsBy, useWorkspace } from '../../../shared/sync';
import { useErrorToast } from '../../../shared/ui';
import { markMessageRead } from '../application/messageMutations';
import { getReadNumber, isUnread } from '../domain/threads';

/**
 * Marks `messages`, which are oldest first, as read while the member can see them. Returns the id of the
 * first one that was unread when the screen opened.
 */
export function useMarkThreadRead(jobId: string, messages: readonly Message[]): string | undefined {
  const { appLifecycle } = useServices();
  const { memberId } = useWorkspace().membership;
  const mutate = useMutate();
  const showError = useErrorToast();
  const isFocused = useIsFocused();
  const readNumber = getReadNumber(useRecordsBy('readMarker', 'jobId', jobId));
  const unreadMessages = messages.filter(message => isUnread(message, readNumber, memberId));
  const [firstUnreadId] = useState(unreadMessages[0]?.id);
  const { id, number } = unreadMessages.at(-1) ?? {};
  // A refused marker makes its message unread again, which must not queue another.
  const markedIdRef = useRef<string>(undefined);

  useEffect(() => {
    if (!isFocused || !id || !number || markedIdRef.current === id) {
      return;
    }
    const markRead = (): void => {
      markedIdRef.current = id;
      mutate(markMessageRead, { id, jobId, number }).catch(showError);
    };
    if (appLifecycle.isInForeground()) {
      markRead();
      return;
    }
    return appLifecycle.onForeground(markRead);
  }, [appLifecycle, id, isFocused, jobId, mutate, number, showError]);

  return firstUnreadId;
}
