import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../api';
import type { RecordSet } from '../../domain/records';
import { queryKeys } from '../queryKeys';
import { useWorkspace } from './useWorkspace';

/**
 * While `isMissing`, fetches detail that sync omits (an old quote's items, a closed job's stages)
 * into the replica, where the record hooks find it.
 */
export function useOnDemandRecords(
  id: string,
  isMissing: boolean,
  fetchRecords: (api: ApiClient) => Promise<RecordSet>,
): UseQueryResult<null> {
  const { api, store } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.onDemandRecords(id),
    enabled: isMissing,
    queryFn: async () => {
      await store.applyChanges(await fetchRecords(api), []);
      return null;
    },
  });
}
