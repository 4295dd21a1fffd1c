import { useTranslation } from 'react-i18next';
import { useSessionManager, type WorkspaceSummary } from '../../../shared/session';
import { type AsyncAction, useAction, useConfirm } from '../../../shared/ui';

/** Confirms first, because signing out deletes every member's local data, unsent work included. */
export function useSignOut(): AsyncAction {
  const { t } = useTranslation(['syncStatus', 'company']);
  const sessionManager = useSessionManager();
  const confirm = useConfirm();

  function confirmDeletion(summaries: WorkspaceSummary[]): Promise<boolean> {
    const unsentSummaries = summaries.filter(summary => summary.unsentCount > 0);
    if (unsentSummaries.length === 0) {
      return confirm({
        title: t('signOut.title'),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
      });
    }
    const totalCount = unsentSummaries.reduce((count, summary) => count + summary.unsentCount, 0);
    const companyLines = unsentSummaries.map(
      ({ membership, unsentCount }) =>
        `${membership.companyName}: ${t('company:picker.unsent', { count: unsentCount })}`,
    );
    const breakdown = summaries.length > 1 ? `\n\n${companyLines.join('\n')}` : '';
    return confirm({
      title: t('signOut.unsentTitle', { count: totalCount }),
      message: t('signOut.unsentMessage') + breakdown,
      confirmLabel: t('signOut.unsentConfirm'),
      isDestructive: true,
    });
  }

  return useAction(async () => {
    const summaries = await sessionManager.workspaces.summarizeWorkspaces();
    if (summaries.length === 0 || (await confirmDeletion(summaries))) {
      await sessionManager.signOut();
    }
  });
}
