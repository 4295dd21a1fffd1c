import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, Suspense, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportUnexpectedError } from '../shared/lib/reportUnexpectedError';
import { useServices } from '../shared/ports';
import { type Membership, type Session, useSessionManager } from '../shared/session';
import { Workspace, WorkspaceContext } from '../shared/sync';
import { ErrorState } from '../shared/ui';
import { MUTATIONS } from './mutations';

/** Render it with the member's id as its key. */
export function WorkspaceProvider(
  props: PropsWithChildren<{ account: Session['account']; membership: Membership }>,
): ReactNode {
  const { t } = useTranslation('syncStatus');
  const services = useServices();
  const sessionManager = useSessionManager();
  // Each token refresh delivers new objects for the same account and member.
  const [account] = useState(props.account);
  const [membership] = useState(props.membership);
  const [attemptCount, setAttemptCount] = useState(0);
  const [workspace, setWorkspace] = useState<Workspace | 'opening' | 'failed'>('opening');

  useEffect(() => {
    const newWorkspace = new Workspace(services, sessionManager.createApiClient(), membership, MUTATIONS);
    sessionManager.workspaces
      .openWorkspace(newWorkspace, account)
      .then(() => {
        setWorkspace(newWorkspace);
        return newWorkspace.loading;
      })
      .catch(error => {
        reportUnexpectedError(services.crashReporter, error);
        setWorkspace('failed');
      });
    return () => sessionManager.workspaces.closeWorkspace(newWorkspace);
  }, [services, sessionManager, account, membership, attemptCount]);

  if (workspace === 'opening') {
    return null;
  }
  if (workspace === 'failed') {
    return <ErrorState message={t('storageUnreadable')} onRetry={() => setAttemptCount(attemptCount + 1)} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <Suspense>{props.children}</Suspense>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
