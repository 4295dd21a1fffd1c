import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys, useWorkspace } from '../sync';
import type { PhotoSize } from './MemberFiles';

const RETRY_INTERVAL_MS = 15_000;

export function usePhotoUri(path: string, size: PhotoSize): UseQueryResult<string> {
  const { files } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.fileUri(path, size),
    queryFn: () => files.getPhotoUri(path, size),
    refetchInterval: query => (query.state.status === 'error' ? RETRY_INTERVAL_MS : false),
  });
}
