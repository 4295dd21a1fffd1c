import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistItem, JobStage } from '../../../shared/domain/records';
import { Button, Notice, Text } from '../../../shared/ui';
import { useStageCompletion } from '../hooks/useStageCompletion';

// The notice is pinned, so a longer list would cover the checklist.
const MAX_LISTED_ITEM_COUNT = 3;

function UntickedItemsNotice({ items }: { items: ChecklistItem[] }): ReactNode {
  const { t } = useTranslation('jobs');
  const message = t('stage.unticked', { count: items.length });
  const unlistedCount = items.length - MAX_LISTED_ITEM_COUNT;
  return (
    <Notice tone="danger" message={message}>
      {items.slice(0, MAX_LISTED_ITEM_COUNT).map(item => (
        <Text key={item.id} variant="secondaryStrong" color="on-danger" numberOfLines={1}>
          {t('stage.untickedItem', { text: item.text })}
        </Text>
      ))}
      {unlistedCount > 0 && (
        <Text variant="secondary" color="on-danger">
          {t('stage.untickedRest', { count: unlistedCount })}
        </Text>
      )}
    </Notice>
  );
}

export function CompleteStageButton({ stage }: { stage: JobStage }): ReactNode {
  const { t } = useTranslation('jobs');
  const { blockingItems, completion } = useStageCompletion(stage);
  return (
    <>
      {blockingItems.length > 0 && <UntickedItemsNotice items={blockingItems} />}
      <Button label={t('stage.complete')} onPress={completion.run} />
    </>
  );
}
