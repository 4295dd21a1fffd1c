import { useTranslation } from 'react-i18next';
import { useSessionManager } from '../../../shared/session';
import { useQueueEntries } from '../../../shared/sync';
import { type AsyncAction, useAction, useConfirm } from '../../../shared/ui';

/** Confirms first, because signing out deletes the member's local data, unsent work included. */
export function useSignOut(): AsyncAction {
  const { t } = useTranslation('syncStatus');
  const sessionManager = useSessionManager();
  const confirm = useConfirm();
  const unsentCount = useQueueEntries().filter(entry => entry.status !== 'sent').length;

  return useAction(async () => {
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: t('signOut.unsentTitle', { count: unsentCount }),
            message: t('signOut.unsentMessage'),
            confirmLabel: t('signOut.unsentConfirm'),
            isDestructive: true,
          }
        : { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.action') },
    );
    if (isConfirmed) {
      await sessionManager.signOut();
    }
  });
}
