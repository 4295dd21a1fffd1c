import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { ChipsField, DateField, FormSheet, TextField } from '../../../shared/forms';
import { useStatusForm } from '../hooks/useStatusForm';

interface StatusSheetProps {
  request: MaintenanceRequest;
  rejectionId: string | undefined;
  onClose(): void;
}

export function StatusSheet({ request, rejectionId, onClose }: StatusSheetProps): ReactNode {
  const { t } = useTranslation(['maintenance', 'common']);
  const { form, selectedStatus, statusOptions } = useStatusForm(request, rejectionId, onClose);
  return (
    <FormSheet
      title={t('statusForm.title')}
      form={form}
      submitLabel={t('common:actions.save')}
      onClose={onClose}
    >
      <ChipsField form={form} name="status" label={t('statusForm.newStatus')} options={statusOptions} />
      {selectedStatus === 'scheduled' && (
        <DateField form={form} name="scheduledDate" label={t('fields.scheduledDate')} />
      )}
      <TextField
        form={form}
        name="comment"
        label={t('fields.comment')}
        placeholder={t(`statusForm.commentPlaceholder.${selectedStatus}`)}
        hint={t('composer.staffHint')}
        isOptional={selectedStatus !== 'rejected'}
        multiline
      />
    </FormSheet>
  );
}
