import { useMemo } from 'react';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { useClosedJobRecords, useRecordsBy } from '../../../shared/sync';
import { buildRequestHistory, type HistoryEntry } from '../domain/requestHistory';

interface RequestHistoryViewModel {
  entries: HistoryEntry[];
  /** Whether a closed job's events could not be fetched. Its comments are always on the phone. */
  isIncomplete: boolean;
  refetchEvents(): void;
}

export function useRequestHistory(request: MaintenanceRequest): RequestHistoryViewModel {
  const events = useRecordsBy('event', 'subjectId', request.id);
  const comments = useRecordsBy('comment', 'requestId', request.id);
  const { isError, refetch } = useClosedJobRecords(request.jobId);
  const entries = useMemo(() => buildRequestHistory(request, events, comments), [request, events, comments]);
  return { entries, isIncomplete: isError, refetchEvents: refetch };
}
