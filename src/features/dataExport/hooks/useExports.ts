import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buildRequest } from '../../../shared/api';
import { useServices } from '../../../shared/ports';
import { useWorkspace } from '../../../shared/sync';
import type { CompanyExport } from '../domain/companyExport';

const POLL_INTERVAL_MS = 2000;

/** The company's exports, newest first. They are not replicated, so a pending one is polled. */
export function useExports(isEnabled: boolean): UseQueryResult<CompanyExport[]> {
  const { api } = useWorkspace();
  const { appLifecycle } = useServices();
  const query = useQuery({
    queryKey: ['exports'],
    enabled: isEnabled,
    queryFn: async () => (await api.sendRequest(buildRequest('get', '/exports', {}))).items,
    refetchInterval: ({ state }) => state.data?.[0]?.status === 'pending' && POLL_INTERVAL_MS,
  });
  const { refetch } = query;
  // An export may have expired while the app was in the background.
  useEffect(() => appLifecycle.onForeground(() => void refetch()), [appLifecycle, refetch]);
  return query;
}
