import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useQueueEntries, useWorkspace } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm } from '../../../shared/ui';

/** Returns what the member can do with a refused message, or null if it was not refused. */
export function useRejectedMessageActions(messageId: string): MenuAction[] | null {
  const { t } = useTranslation(['messages', 'common']);
  const { engine, queue } = useWorkspace();
  const confirm = useConfirm();
  const rejection = useQueueEntries().find(entry => entry.targetId === messageId)?.rejection;

  const retry = useAction(async (rejectionId: string) => {
    await queue.retryRejection(rejectionId);
    void engine.requestCycle();
  });

  const discard = useAction(async (rejectionId: string) => {
    const isConfirmed = await confirm({
      title: t('rejected.discardTitle'),
      message: t('rejected.discardMessage'),
      confirmLabel: t('rejected.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.discardRejection(rejectionId);
    }
  });

  if (!rejection) {
    return null;
  }
  return [
    { label: t('common:actions.retry'), icon: RotateCcw, onPress: () => retry.run(rejection.id) },
    {
      label: t('rejected.discard'),
      icon: Trash,
      isDestructive: true,
      onPress: () => discard.run(rejection.id),
    },
  ];
}
