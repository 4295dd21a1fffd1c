import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '../../../shared/forms';
import { useDeadlineForm } from '../hooks/useDeadlineForm';

export function DeadlineSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation(['catalogue', 'common']);
  const form = useDeadlineForm(onClose);
  return (
    <FormSheet
      title={t('deadline.title')}
      form={form}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="selectionDeadlineDays"
        label={t('deadline.field')}
        hint={t('deadline.hint')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}
