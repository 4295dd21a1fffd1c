import type { UseQueryResult } from '@tanstack/react-query';
import { buildRequest } from '../../../shared/api';
import type { Job } from '../../../shared/domain/records';
import { useObservable } from '../../../shared/lib/Observable';
import { useOnDemandRecords, useWorkspace } from '../../../shared/sync';

/** Loads the stages, notes and events of `job` if it is closed. */
export function useClosedJobRecords(job: Job): UseQueryResult<null> {
  const checkpoint = useObservable(useWorkspace().store.checkpoint);
  // Pulls also omit later changes to these records, so each new cursor fetches them again.
  const cursor = checkpoint?.kind === 'staff' ? checkpoint.cursor : 0;
  return useOnDemandRecords(`${job.id}/${cursor}`, job.status === 'closed', api =>
    api.sendRequest(buildRequest('get', '/sync/jobs/{job_id}', { path: { job_id: job.id } })),
  );
}
