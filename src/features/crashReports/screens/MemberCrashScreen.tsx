import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueueEntries } from '../../../shared/sync';
import { Button, Notice, OverlayProviders } from '../../../shared/ui';
import { useSignOut } from '../../syncStatus';
import type { FallbackProps } from '../components/ErrorBoundary';
import { CrashScreen } from './CrashScreen';

/** Signing out deletes the replica, which is the way out if a stored record causes the error. */
function SignOutButton(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const signOut = useSignOut();
  return <Button label={t('signOut.action')} variant="link" onPress={signOut.run} />;
}

/** The fallback inside a workspace, whose queue keeps sending meanwhile. */
export function MemberCrashScreen({ onRestart }: FallbackProps): ReactNode {
  const { t } = useTranslation('crashReports');
  const pendingCount = useQueueEntries().filter(entry => entry.status === 'pending').length;
  return (
    <OverlayProviders>
      <CrashScreen onRestart={onRestart}>
        {pendingCount > 0 && (
          <Notice tone="info" icon={CloudUpload} message={t('pending', { count: pendingCount })} />
        )}
        <SignOutButton />
      </CrashScreen>
    </OverlayProviders>
  );
}
