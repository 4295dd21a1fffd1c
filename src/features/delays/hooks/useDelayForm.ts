import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import { listRemainingStages } from '../../../shared/domain/jobTiming';
import type { Delay, Job } from '../../../shared/domain/records';
import {
  type AppForm,
  createDurationSchema,
  useAppForm,
  useUnsavedChangesGuard,
} from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecordsBy, useRejectedPayload, useToday } from '../../../shared/sync';
import { type MenuAction, type SelectOption, useAction, useConfirm, useToast } from '../../../shared/ui';
import { createDelay, deleteDelay, updateDelay } from '../application/delayMutations';
import { createDelaySchema, type DelayFields, type DelayFormValues } from '../domain/delaySchema';
import { useFinishPreview } from './useFinishPreview';

interface DelayFormViewModel {
  form: AppForm<DelayFormValues>;
  stageOptions: SelectOption<string>[];
  finishPreview: string;
  menuActions: MenuAction[];
}

export function useDelayForm(
  job: Job,
  delay: Delay | undefined,
  { stageId: initialStageId, rejectionId }: RouteParams['DelayForm'],
): DelayFormViewModel {
  const { t } = useTranslation(['delays', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const jobId = job.id;
  const { orderedStages, currentStage } = calculateJobProgress(useRecordsBy('jobStage', 'jobId', jobId));
  // Conflicts are judged against the values that the form opened with.
  const [originalFields] = useState<DelayFields>(
    delay ?? {
      stageId: initialStageId ?? (listRemainingStages(orderedStages)[0] ?? currentStage)?.id ?? '',
      cause: 'rain',
      dayCount: 1,
      occurredOn: today,
      note: '',
      sharedWithCustomer: false,
    },
  );
  const rejectedCreate = useRejectedPayload(createDelay, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateDelay, rejectionId);
  const { stageId, cause, dayCount, occurredOn, note, sharedWithCustomer } = {
    ...originalFields,
    ...rejectedCreate?.fields,
    ...rejectedUpdate?.patch.changes,
  };

  async function saveDelay(fields: DelayFields): Promise<void> {
    const patch = buildPatch(originalFields, fields);
    if (!delay) {
      await mutate(createDelay, { id: rejectedCreate?.id ?? generateId(), jobId, fields }, { rejectionId });
      showToast(t('form.saved'));
    } else if (patch) {
      await mutate(updateDelay, { id: delay.id, jobId, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createDelaySchema(),
    defaultValues: { stageId, cause, dayCount: String(dayCount), occurredOn, note, sharedWithCustomer },
    onSubmit: saveDelay,
  });
  useUnsavedChangesGuard(form, delay || rejectionId ? undefined : `newDelay/${jobId}`);

  const deletion = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('form.deleteTitle'),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.reset();
      await mutate(deleteDelay, { id, jobId });
      showToast(t('form.deleted'));
      navigation.goBack();
    }
  });

  const [selectedStageId, dayCountText] = useWatch({ control: form.control, name: ['stageId', 'dayCount'] });
  return {
    form,
    stageOptions: orderedStages.map(stage => ({ value: stage.id, label: stage.name })),
    finishPreview: useFinishPreview(job, delay?.id, {
      stageId: selectedStageId,
      dayCount: createDurationSchema().safeParse(dayCountText).data ?? 0,
    }),
    menuActions: delay
      ? [{ label: t('form.delete'), icon: Trash, isDestructive: true, onPress: () => deletion.run(delay.id) }]
      : [],
  };
}
