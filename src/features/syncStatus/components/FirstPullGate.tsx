import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../shared/lib/Observable';
import { useRecord, useWorkspace } from '../../../shared/sync';
import { Button, ErrorState, Screen, Skeleton, TabHeader } from '../../../shared/ui';
import { useSignOut } from '../hooks/useSignOut';

const FAILURE_MESSAGE_KEYS = {
  offline: 'firstPull.failed',
  server: 'common:errors.server_error',
  storage: 'storageUnreadable',
} as const;

function FirstPullScreen(): ReactNode {
  const { t } = useTranslation(['syncStatus', 'common']);
  const { engine, membership } = useWorkspace();
  const failure = useObservable(engine.failure);
  const signOut = useSignOut();
  return (
    <Screen
      header={
        <TabHeader title={membership.companyName} subtitle={failure ? null : t('firstPull.subtitle')} />
      }
    >
      {failure ? (
        <ErrorState message={t(FAILURE_MESSAGE_KEYS[failure])} onRetry={engine.requestCycle}>
          <Button label={t('signOut.action')} variant="secondary" onPress={signOut.run} />
        </ErrorState>
      ) : (
        <Skeleton rowCount={7} />
      )}
    </Screen>
  );
}

/** Renders `children` once the replica holds the member and company, which arrive in the first page. */
export function FirstPullGate({ children }: PropsWithChildren): ReactNode {
  const member = useRecord('member', useWorkspace().membership.memberId);
  return member ? children : <FirstPullScreen />;
}
