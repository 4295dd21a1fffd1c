import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { buildRequest } from '../../../shared/api';
import type { Message } from '../../../shared/domain/records';
import { translateError } from '../../../shared/i18n/translateError';
import { queryKeys, useQueueEntries, useRecord, useRecordsBy, useWorkspace } from '../../../shared/sync';
import { buildLocalMessage, createMessage, type NewMessage } from '../application/messageMutations';
import { orderMessages } from '../domain/threads';

// Twice the count that a customer's replica holds, so that the first page reaches past it.
const PAGE_SIZE = 200;

export interface EarlierMessages {
  isLoading: boolean;
  /** Why they did not load. */
  failure: string | null;
  /** Does nothing if the thread is complete. */
  load(): void;
}

/** A refused message leaves the local view, but stays in the thread until it is retried or discarded. */
function useRejectedMessages(jobId: string): Message[] {
  const { companyId, memberId } = useWorkspace().membership;
  const entries = useQueueEntries();
  return useMemo(
    () =>
      entries
        .filter(({ type, status }) => type === createMessage.type && status === 'rejected')
        .map(({ payload, createdAt }) =>
          buildLocalMessage(payload as NewMessage, { companyId, memberId, createdAt }),
        )
        .filter(message => message.jobId === jobId),
    [entries, companyId, memberId, jobId],
  );
}

/**
 * The thread, oldest first. Pulls omit the start of a customer's long thread and, for staff, the old messages
 * of a closed job. Those are fetched while the thread is open, and are not stored.
 */
export function useThreadMessages(jobId: string): { messages: Message[]; earlier: EarlierMessages } {
  const { api } = useWorkspace();
  const isClosedForStaff = useRecord('job', jobId)?.status === 'closed';
  const localMessages = useRecordsBy('message', 'jobId', jobId);
  const rejectedMessages = useRejectedMessages(jobId);
  const { data, error, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: queryKeys.onDemandRecords(`messages/${jobId}`),
    enabled: isClosedForStaff,
    initialPageParam: 0,
    // A new message shifts the offsets, which repeats a message on the next page but never skips one.
    queryFn: ({ pageParam: offset }) =>
      api.sendRequest(buildRequest('get', '/messages', { query: { jobId, offset, limit: PAGE_SIZE } })),
    getNextPageParam: page => page.nextOffset,
  });
  const messages = useMemo(
    () =>
      orderMessages([
        ...rejectedMessages,
        ...(data?.pages.flatMap(page => page.items) ?? []),
        ...localMessages,
      ]),
    [rejectedMessages, data, localMessages],
  );

  function loadEarlier(): void {
    const isIncomplete = (messages[0]?.number ?? 0) > 1;
    if (!isFetching && (isIncomplete || error)) {
      void fetchNextPage();
    }
  }

  return {
    messages,
    earlier: { isLoading: isFetching, failure: error && translateError(error), load: loadEarlier },
  };
}
