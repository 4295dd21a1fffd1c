import { useMemo } from 'react';
import { buildRequest } from '../../../shared/api';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { useIsPending, useOnDemandRecords, useRecord, useRecordsBy } from '../../../shared/sync';
import { buildRequestHistory, type HistoryEntry } from '../domain/requestHistory';

interface RequestHistoryViewModel {
  entries: HistoryEntry[];
  /** Whether a closed job's events could not be fetched. Its comments are always on the phone. */
  isIncomplete: boolean;
  refetchEvents(): void;
}

export function useRequestHistory(request: MaintenanceRequest): RequestHistoryViewModel {
  const { jobId, status, scheduledDate, assigneeId } = request;
  const events = useRecordsBy('event', 'subjectId', request.id);
  const comments = useRecordsBy('comment', 'requestId', request.id);
  const job = useRecord('job', jobId);
  const isPending = useIsPending(request.id);
  // Pulls omit a closed job's events, so they are fetched again after each change that records one.
  const { isError, refetch } = useOnDemandRecords(
    [request.id, status, scheduledDate, assigneeId].join('/'),
    job?.status === 'closed' && !isPending,
    api => api.sendRequest(buildRequest('get', '/sync/jobs/{job_id}', { path: { job_id: jobId } })),
  );
  const entries = useMemo(() => buildRequestHistory(request, events, comments), [request, events, comments]);
  return { entries, isIncomplete: isError, refetchEvents: refetch };
}
