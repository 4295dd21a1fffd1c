import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Mutex } from '../shared/lib/Mutex';
import { reportUnexpectedError } from '../shared/lib/reportUnexpectedError';
import { useServices } from '../shared/ports';
import { type Membership, type SessionManager, useSessionManager } from '../shared/session';
import { Workspace, WorkspaceContext } from '../shared/sync';
import { ErrorState } from '../shared/ui';
import { MUTATIONS } from './mutations';

// A workspace must finish closing before the same member's next one opens its storage.
const lifecycleMutex = new Mutex();

async function closeWorkspace(workspace: Workspace, sessionManager: SessionManager): Promise<void> {
  const state = sessionManager.state.getValue();
  await workspace.close();
  // An expired session keeps its queue, which is sent when that member signs in again.
  if (state.status === 'signedOut' && state.reason !== 'expired') {
    await workspace.deleteLocalData();
  }
}

/** Render it with the member's id as its key. */
export function WorkspaceProvider(props: PropsWithChildren<{ membership: Membership }>): ReactNode {
  const { t } = useTranslation('syncStatus');
  const services = useServices();
  const sessionManager = useSessionManager();
  // Each token refresh delivers a new membership object for the same member.
  const [membership] = useState(props.membership);
  const [attemptCount, setAttemptCount] = useState(0);
  const [workspace, setWorkspace] = useState<Workspace | 'opening' | 'failed'>('opening');

  useEffect(() => {
    const newWorkspace = new Workspace(services, sessionManager.createApiClient(), membership, MUTATIONS);
    lifecycleMutex
      .runExclusive(() => newWorkspace.open())
      .then(
        () => setWorkspace(newWorkspace),
        error => {
          reportUnexpectedError(services.crashReporter, error);
          setWorkspace('failed');
        },
      );
    return () => void lifecycleMutex.runExclusive(() => closeWorkspace(newWorkspace, sessionManager));
  }, [services, sessionManager, membership, attemptCount]);

  if (workspace === 'opening') {
    return null;
  }
  if (workspace === 'failed') {
    return <ErrorState message={t('storageUnreadable')} onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>{props.children}</QueryClientProvider>
    </WorkspaceContext>
  );
}
