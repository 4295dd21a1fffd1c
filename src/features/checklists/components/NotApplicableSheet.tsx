import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { ChecklistItemUpdate } from '../../../shared/domain/checklists';
import type { ChecklistItem } from '../../../shared/domain/records';
import { createRequiredTextSchema, FormSheet, TextField, useAppForm } from '../../../shared/forms';
import type { ChecklistParent } from '../domain/checklistParent';

interface NotApplicableSheetProps {
  parent: ChecklistParent;
  item: ChecklistItem;
  onSubmit(update: ChecklistItemUpdate): Promise<void>;
  onClose(): void;
}

export function NotApplicableSheet({ parent, item, onSubmit, onClose }: NotApplicableSheetProps): ReactNode {
  const { t } = useTranslation('checklists');
  const form = useAppForm({
    schema: z.object({ reason: createRequiredTextSchema(t('reason.required')) }),
    defaultValues: { reason: item.notApplicableReason ?? '' },
    async onSubmit({ reason }) {
      await onSubmit({ itemId: item.id, isDone: true, notApplicableReason: reason });
      onClose();
    },
  });
  return (
    <FormSheet title={item.text} form={form} submitLabel={t('reason.submit')} onClose={onClose}>
      <TextField
        form={form}
        name="reason"
        label={t('reason.label')}
        placeholder={t('reason.placeholder')}
        hint={t(`reason.hint_${parent.type}`)}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        autoFocus
      />
    </FormSheet>
  );
}
