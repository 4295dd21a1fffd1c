import { useMemo } from 'react';
import { useRecordsBy, useWorkspace } from '../../../shared/sync';
import { summarizeThreads, type ThreadSummary } from '../domain/threads';

/** Undefined while the phone has no message of the job. */
export function useThreadSummary(jobId: string): ThreadSummary | undefined {
  const { memberId } = useWorkspace().membership;
  const messages = useRecordsBy('message', 'jobId', jobId);
  const markers = useRecordsBy('readMarker', 'jobId', jobId);
  return useMemo(
    () => summarizeThreads(messages, markers, memberId).get(jobId),
    [messages, markers, memberId, jobId],
  );
}

export function useUnreadMessageCount(jobId: string): number {
  return useThreadSummary(jobId)?.unreadCount ?? 0;
}
