import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportUnexpectedError } from '../shared/lib/reportUnexpectedError';
import { useServices } from '../shared/ports';
import { useSessionManager } from '../shared/session';
import { ErrorState } from '../shared/ui';

/** Render it while the session's status is `loading`. It is blank unless the phone's storage fails. */
export function SessionRestorer(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const { crashReporter } = useServices();
  const sessionManager = useSessionManager();
  const [hasFailed, setHasFailed] = useState(false);

  const restoreSession = useCallback(() => {
    sessionManager.restoreSession().catch(error => {
      reportUnexpectedError(crashReporter, error);
      setHasFailed(true);
    });
  }, [sessionManager, crashReporter]);

  useEffect(restoreSession, [restoreSession]);

  function retryRestore(): void {
    setHasFailed(false);
    restoreSession();
  }

  return hasFailed && <ErrorState message={t('storageUnreadable')} onRetry={retryRestore} />;
}
