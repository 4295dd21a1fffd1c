import { useContext, useSyncExternalStore } from 'react';
import { useObservable } from '../../lib/Observable';
import type { Checkpoint } from '../ReplicaStorage';
import { useWorkspace, WorkspaceContext } from './useWorkspace';

const subscribeToNothing = () => () => {};

function calculatePulledPercent(checkpoint: Checkpoint | null): number {
  if (checkpoint?.kind !== 'staff') {
    return 100;
  }
  const { cursor, latestCursor, snapshot } = checkpoint;
  return snapshot?.percent ?? (cursor < latestCursor ? Math.floor((100 * cursor) / latestCursor) : 100);
}

/** An effect must wait for this before it reads `Workspace.records`. */
export function useIsReplicaLoaded(): boolean {
  return useObservable(useWorkspace().isLoaded);
}

/** Below 100 while a pull has pages left. */
export function usePulledPercent(): number {
  const { checkpoint } = useWorkspace().store;
  return useSyncExternalStore(checkpoint.subscribe, () => calculatePulledPercent(checkpoint.getValue()));
}

/** Whether a missing record may only be on its way. False outside a workspace. */
export function useIsFirstSyncRunning(): boolean {
  const checkpoint = useContext(WorkspaceContext)?.store.checkpoint;
  return useSyncExternalStore(checkpoint?.subscribe ?? subscribeToNothing, () => {
    const value = checkpoint?.getValue();
    return value?.kind === 'staff' && Boolean(value.snapshot);
  });
}
