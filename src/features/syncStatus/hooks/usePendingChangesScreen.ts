import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../shared/lib/Observable';
import { useOpenRoute } from '../../../shared/navigation';
import { type QueueEntry, useQueueEntries, useWorkspace } from '../../../shared/sync';
import { type AsyncAction, useAction, useConfirm, useToast } from '../../../shared/ui';

const SET_ASIDE_REASON = { code: 'set_aside', message: 'the member removed the entry from the queue' };

export interface Rejection {
  entry: QueueEntry;
  dependants: QueueEntry[];
}

interface PendingChangesViewModel {
  pendingEntries: QueueEntry[];
  rejections: Rejection[];
  /** The entry that keeps failing at the head of the queue, if any. */
  blockingEntry: QueueEntry | undefined;
  sendNow: AsyncAction;
  retryEntry: AsyncAction<[QueueEntry]>;
  skipEntry: AsyncAction<[QueueEntry]>;
  discardRejection: AsyncAction<[Rejection]>;
  setEntryAside: AsyncAction<[QueueEntry]>;
}

export function usePendingChangesScreen(): PendingChangesViewModel {
  const { t } = useTranslation('syncStatus');
  const workspace = useWorkspace();
  const { engine, queue } = workspace;
  const confirm = useConfirm();
  const showToast = useToast();
  const openRoute = useOpenRoute();
  const failure = useObservable(engine.failure);
  const entries = useQueueEntries();
  const pendingEntries = entries.filter(entry => entry.status === 'pending');
  const rejections = entries
    .filter(entry => entry.rejection?.id === entry.id)
    .map(entry => ({
      entry,
      dependants: entries.filter(other => other !== entry && other.rejection?.id === entry.id),
    }));

  const sendNow = useAction(async () => {
    await engine.requestCycle();
    if (engine.failure.getValue()) {
      showToast(t('changes.stillWaiting'), 'error');
    }
  });

  const retryEntry = useAction(async (entry: QueueEntry) => {
    const formRoute = workspace.getMutationDefinition(entry.type).getRetryRoute?.(entry.payload, entry.id);
    // The server may have applied an entry that was set aside, so it must keep its idempotency key.
    if (formRoute && entry.rejection?.code !== SET_ASIDE_REASON.code) {
      openRoute(formRoute);
    } else {
      await queue.retryRejection(entry.id);
      void engine.requestCycle();
    }
  });

  const skipEntry = useAction(async (entry: QueueEntry) => {
    const isConfirmed = await confirm({
      title: t('changes.skipTitle'),
      message: t('changes.skipMessage', { title: entry.description.title }),
      confirmLabel: t('changes.skipConfirm'),
    });
    if (isConfirmed) {
      await queue.skipRefusedEntry(entry.id);
      void engine.requestCycle();
    }
  });

  const discardRejection = useAction(async ({ entry, dependants }: Rejection) => {
    const count = 1 + dependants.length;
    const isConfirmed = await confirm({
      title: t('changes.discardTitle', { count }),
      message: t('changes.discardMessage', { count }),
      confirmLabel: t('changes.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await queue.discardRejection(entry.id);
    }
  });

  const setEntryAside = useAction(async (entry: QueueEntry) => {
    const isConfirmed = await confirm({
      title: t('changes.setAsideTitle'),
      message: t('changes.setAsideMessage'),
      confirmLabel: t('changes.setAside'),
    });
    if (isConfirmed) {
      await queue.rejectEntry(entry.id, SET_ASIDE_REASON);
      void engine.requestCycle();
    }
  });

  return {
    pendingEntries,
    rejections,
    blockingEntry: failure ? pendingEntries[0] : undefined,
    sendNow,
    retryEntry,
    skipEntry,
    discardRejection,
    setEntryAside,
  };
}
