import { useTranslation } from 'react-i18next';
import { translateErrorCode } from '../../../shared/i18n/translateError';
import { useQueueEntries, useWorkspace } from '../../../shared/sync';
import { useAction, useConfirm } from '../../../shared/ui';

export interface MessageRejection {
  reason: string;
  retry(): void;
  discard(): void;
}

/** Returns null unless the message was refused. */
export function useMessageRejection(messageId: string): MessageRejection | null {
  const { t } = useTranslation('messages');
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
  return {
    reason: translateErrorCode(rejection.code, rejection.message),
    retry: () => retry.run(rejection.id),
    discard: () => discard.run(rejection.id),
  };
}
