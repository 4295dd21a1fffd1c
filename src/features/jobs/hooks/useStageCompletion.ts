import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistItem, JobStage } from '../../../shared/domain/records';
import { useMutate } from '../../../shared/sync';
import { type AsyncAction, useAction, useToast } from '../../../shared/ui';
import { completeStage } from '../application/stageMutations';

interface StageCompletionViewModel {
  /** The items that are still unticked. Empty until an attempt has been refused. */
  blockingItems: ChecklistItem[];
  completion: AsyncAction;
}

export function useStageCompletion(stage: JobStage): StageCompletionViewModel {
  const { t } = useTranslation('jobs');
  const mutate = useMutate();
  const showToast = useToast();
  const [isRefused, setIsRefused] = useState(false);
  const untickedItems = stage.checklist.filter(item => !item.done);

  const completion = useAction(async () => {
    if (untickedItems.length > 0) {
      setIsRefused(true);
      return;
    }
    await mutate(completeStage, { id: stage.id });
    showToast(t('stage.completed', { name: stage.name }));
  });

  return { blockingItems: isRefused ? untickedItems : [], completion };
}
