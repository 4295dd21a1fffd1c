import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../ports';
import { queryKeys } from '../sync';
import { useAction } from '../ui';
import { JsonStorage } from './JsonStorage';

/** Remembers on this phone that a prompt was dismissed. `isDismissed` is true until storage has been read. */
export function useDismissal(key: string): { isDismissed: boolean; dismiss(): void } {
  const { openStorage } = useServices();
  const queryClient = useQueryClient();
  const [storage] = useState(() => new JsonStorage<boolean>(openStorage('preferences')));
  const queryKey = queryKeys.dismissal(key);
  const { data: isDismissed = true } = useQuery({
    queryKey,
    queryFn: async () => (await storage.readValue(key)) ?? false,
    staleTime: Infinity,
    networkMode: 'always',
  });
  const dismissal = useAction(() => {
    queryClient.setQueryData(queryKey, true);
    return storage.writeValues([[key, true]]);
  });
  return { isDismissed, dismiss: dismissal.run };
}
