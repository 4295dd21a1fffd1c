import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateErrorCode } from '../../../shared/i18n/translateError';
import type { QueueEntry } from '../../../shared/sync';
import { Button, Card, Notice, PhotoGrid, Text } from '../../../shared/ui';
import type { Rejection } from '../hooks/usePendingChangesScreen';

interface RejectionCardProps extends Rejection {
  onRetry(): void;
  onSkip(): void;
  onDiscard(): void;
}

function EntryContent({ entry: { description, filePaths } }: { entry: QueueEntry }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="bodyStrong">{description.title}</Text>
      {description.text ? <Text selectable>{description.text}</Text> : null}
      {filePaths.length > 0 && <PhotoGrid paths={filePaths} />}
    </View>
  );
}

export function RejectionCard({
  entry,
  dependants,
  onRetry,
  onSkip,
  onDiscard,
}: RejectionCardProps): ReactNode {
  const { t } = useTranslation(['syncStatus', 'common']);
  return (
    <Card className="gap-3">
      {entry.rejection && (
        <Notice tone="danger" message={translateErrorCode(entry.rejection.code, entry.rejection.message)} />
      )}
      <EntryContent entry={entry} />
      {dependants.length > 0 && <Text variant="section">{t('changes.dependants')}</Text>}
      {dependants.map(dependant => (
        <EntryContent key={dependant.id} entry={dependant} />
      ))}
      <View className="flex-row flex-wrap gap-3">
        <Button label={t('changes.discard')} variant="secondary" onPress={onDiscard} className="grow" />
        <Button label={t('common:actions.retry')} onPress={onRetry} className="grow" />
      </View>
      {dependants.length > 0 && !entry.isCreate && (
        <Button label={t('changes.skip')} variant="link" onPress={onSkip} />
      )}
    </Card>
  );
}
