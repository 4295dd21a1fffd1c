import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailHeader, StateMessage, ListScreen, Section, Text } from '../../../shared/ui';
import { PendingEntryRow } from '../components/PendingEntryRow';
import { RejectionCard } from '../components/RejectionCard';
import { usePendingChangesScreen } from '../hooks/usePendingChangesScreen';

export function PendingChangesScreen(): ReactNode {
  const { t } = useTranslation('syncStatus');
  const {
    pendingEntries,
    rejections,
    blockingEntry,
    sendNow,
    retryEntry,
    skipEntry,
    discardRejection,
    setEntryAside,
  } = usePendingChangesScreen();
  return (
    <ListScreen
      header={<DetailHeader title={t('changes.title')} />}
      footer={
        pendingEntries.length > 0 && (
          <Button label={t('changes.sendNow')} isBusy={sendNow.isRunning} onPress={sendNow.run} />
        )
      }
      sections={[
        {
          key: 'pending',
          title: t('changes.waiting', { count: pendingEntries.length }),
          data: pendingEntries,
        },
      ]}
      renderItem={entry => (
        <PendingEntryRow
          entry={entry}
          onSetAside={
            entry === blockingEntry || entry.documentUpload ? () => setEntryAside.run(entry) : undefined
          }
        />
      )}
      trailingContent={
        pendingEntries.length > 0 && <Text variant="secondary">{t('changes.waitingHint')}</Text>
      }
      emptyState={
        rejections.length === 0 && (
          <StateMessage
            icon={CloudCheck}
            title={t('changes.emptyTitle')}
            message={t('changes.emptyMessage')}
          />
        )
      }
    >
      {rejections.length > 0 && (
        <Section title={t('changes.notSent')}>
          {rejections.map(({ entry, dependants }) => (
            <RejectionCard
              key={entry.id}
              entry={entry}
              dependants={dependants}
              onRetry={() => retryEntry.run(entry)}
              onSkip={() => skipEntry.run(entry)}
              onDiscard={() => discardRejection.run({ entry, dependants })}
            />
          ))}
        </Section>
      )}
    </ListScreen>
  );
}
