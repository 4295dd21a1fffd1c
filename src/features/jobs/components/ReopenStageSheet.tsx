import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JobStage } from '../../../shared/domain/records';
import { FormSheet, TextField, useAppForm } from '../../../shared/forms';
import { useMutate } from '../../../shared/sync';
import { reopenStage } from '../application/stageMutations';
import { createReopenSchema } from '../domain/stageSchemas';

export function ReopenStageSheet({ stage, onClose }: { stage: JobStage; onClose(): void }): ReactNode {
  const { t } = useTranslation('jobs');
  const mutate = useMutate();
  const form = useAppForm({
    schema: createReopenSchema(),
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await mutate(reopenStage, { id: stage.id, reason });
      onClose();
    },
  });
  return (
    <FormSheet
      title={t('reopen.title', { name: stage.name })}
      form={form}
      submitLabel={t('reopen.submit')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('fields.reason')}
        placeholder={t('reopen.reasonPlaceholder')}
        hint={t('reopen.reasonHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
