import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChecklistItem, JobStage } from '../../../shared/domain/records';
import { Button, Notice, Text, useIsCompactWindow } from '../../../shared/ui';
import { NotePhotoButton } from '../../notes';
import { useStageCompletion } from '../hooks/useStageCompletion';

// The notice is pinned, so a longer list would cover the checklist. In a compact window, any list would.
const MAX_LISTED_ITEM_COUNT = 3;

function UntickedItemsNotice({ items }: { items: ChecklistItem[] }): ReactNode {
  const { t } = useTranslation('jobs');
  const message = t('stage.unticked', { count: items.length });
  const listedItems = useIsCompactWindow() ? [] : items.slice(0, MAX_LISTED_ITEM_COUNT);
  const unlistedCount = items.length - listedItems.length;
  return (
    <Notice tone="danger" message={message}>
      {listedItems.map(item => (
        <Text key={item.id} variant="secondaryStrong" color="on-danger" numberOfLines={1}>
          {t('stage.untickedItem', { text: item.text })}
        </Text>
      ))}
      {listedItems.length > 0 && unlistedCount > 0 && (
        <Text variant="secondary" color="on-danger">
          {t('stage.untickedRest', { count: unlistedCount })}
        </Text>
      )}
    </Notice>
  );
}

export function StageWorkActions({ stage }: { stage: JobStage }): ReactNode {
  const { t } = useTranslation('jobs');
  const { blockingItems, completion } = useStageCompletion(stage);
  return (
    <>
      {blockingItems.length > 0 && <UntickedItemsNotice items={blockingItems} />}
      <View className="flex-row items-center gap-3">
        <NotePhotoButton jobId={stage.jobId} stageId={stage.id} />
        <Button label={t('stage.complete')} className="flex-1" onPress={completion.run} />
      </View>
    </>
  );
}
