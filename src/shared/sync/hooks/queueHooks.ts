import { useState, useSyncExternalStore } from 'react';
import { useObservable } from '../../lib/Observable';
import type { MutationDefinition } from '../MutationDefinition';
import type { QueueEntry } from '../MutationQueue';
import type { Workspace } from '../Workspace';
import { useWorkspace } from './useWorkspace';

export function useMutate(): Workspace['enqueueMutation'] {
  return useWorkspace().enqueueMutation;
}

export function useQueueEntries(): readonly QueueEntry[] {
  return useObservable(useWorkspace().queue.entries);
}

/** Whether a change to the record is waiting to be sent. */
export function useIsPending(recordId: string): boolean {
  const { entries } = useWorkspace().queue;
  return useSyncExternalStore(entries.subscribe, () =>
    entries.getValue().some(entry => entry.status === 'pending' && entry.targetId === recordId),
  );
}

/** For a form that "Not sent" reopened: the refused payload, if it is of this definition. */
export function useRejectedPayload<Payload>(
  definition: MutationDefinition<Payload>,
  rejectionId: string | undefined,
): Payload | undefined {
  const { queue } = useWorkspace();
  const [entry] = useState(() => queue.listEntries('rejected').find(({ id }) => id === rejectionId));
  return entry?.type === definition.type ? (entry.payload as Payload) : undefined;
}
