import type { UseQueryResult } from '@tanstack/react-query';
import { buildRequest } from '../../../shared/api';
import { useObservable } from '../../../shared/lib/Observable';
import { useOnDemandRecords, useRecord, useWorkspace } from '../../../shared/sync';

/** Loads the stages, notes and events of the job if it is closed. */
export function useClosedJobRecords(jobId: string): UseQueryResult<null> {
  const job = useRecord('job', jobId);
  const checkpoint = useObservable(useWorkspace().store.checkpoint);
  // Pulls also omit later changes to these records, so each new cursor fetches them again.
  const cursor = checkpoint?.kind === 'staff' ? checkpoint.cursor : 0;
  return useOnDemandRecords(`${jobId}/${cursor}`, job?.status === 'closed', api =>
    api.sendRequest(buildRequest('get', '/sync/jobs/{job_id}', { path: { job_id: jobId } })),
  );
}
