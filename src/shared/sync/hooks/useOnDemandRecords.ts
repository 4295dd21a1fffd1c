import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ApiClient, buildRequest } from '../../api';
import type { RecordSet } from '../../domain/records';
import { useObservable } from '../../lib/Observable';
import { queryKeys } from '../queryKeys';
import { useRecord } from './recordHooks';
import { useWorkspace } from './useWorkspace';

/**
 * While `isMissing`, fetches the detail that sync omits from the old quote or closed job `id` into
 * the replica, where the record hooks find it and pulls keep it up to date.
 */
export function useOnDemandRecords(
  id: string,
  isMissing: boolean,
  fetchRecords: (api: ApiClient) => Promise<RecordSet>,
): UseQueryResult<null> {
  const { puller } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.onDemandRecords(id),
    enabled: isMissing,
    queryFn: async () => {
      await puller.pullDetail(id, fetchRecords);
      return null;
    },
  });
}

/** Loads the detail of the job, and the items of its quote, if it is closed and they are not cached. */
export function useClosedJobRecords(jobId: string): UseQueryResult<null> {
  const job = useRecord('job', jobId);
  const isCached = useObservable(useWorkspace().store.cachedDetailIds).includes(jobId);
  return useOnDemandRecords(jobId, job?.status === 'closed' && !isCached, api =>
    api.sendRequest(buildRequest('get', '/sync/jobs/{job_id}', { path: { job_id: jobId } })),
  );
}
