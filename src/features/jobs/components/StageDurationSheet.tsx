import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { JobStage } from '../../../shared/domain/records';
import { createDurationSchema, FormSheet, TextField, useAppForm } from '../../../shared/forms';
import { useMutate, useRejectedPayload } from '../../../shared/sync';
import { updateStageDuration } from '../application/stagePlanMutations';

interface StageDurationSheetProps {
  stage: JobStage;
  rejectionId: string | undefined;
  onClose(): void;
}

export function StageDurationSheet({ stage, rejectionId, onClose }: StageDurationSheetProps): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const mutate = useMutate();
  const [expectedDurationDays] = useState(stage.durationDays);
  const rejectedUpdate = useRejectedPayload(updateStageDuration, rejectionId);
  const form = useAppForm({
    schema: z.object({ durationDays: createDurationSchema() }),
    defaultValues: { durationDays: String(rejectedUpdate?.durationDays ?? expectedDurationDays) },
    async onSubmit({ durationDays }) {
      await mutate(
        updateStageDuration,
        { id: stage.id, durationDays, expectedDurationDays },
        { rejectionId },
      );
      onClose();
    },
  });
  return (
    <FormSheet title={stage.name} form={form} submitLabel={t('common:actions.save')} onClose={onClose}>
      <TextField
        form={form}
        name="durationDays"
        label={t('fields.durationDays')}
        hint={t(stage.pinnedEnd ? 'stage.pinnedDurationHint' : 'stage.durationHint')}
        inputMode="numeric"
        selectTextOnFocus
        autoFocus
      />
    </FormSheet>
  );
}
