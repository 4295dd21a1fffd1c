import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequiredTextSchema, FormSheet, TextField, useAppForm } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useMutate } from '../../../shared/sync';
import { addChecklistItem } from '../application/checklistMutations';
import type { ChecklistParent } from '../domain/checklistParent';

export function AddItemSheet({ parent, onClose }: { parent: ChecklistParent; onClose(): void }): ReactNode {
  const { t } = useTranslation(['checklists', 'common']);
  const mutate = useMutate();
  const form = useAppForm({
    schema: z.object({ text: createRequiredTextSchema(t('add.textRequired')) }),
    defaultValues: { text: '' },
    async onSubmit({ text }) {
      await mutate(addChecklistItem, { parent, id: generateId(), text });
      onClose();
    },
  });
  return (
    <FormSheet title={t('add.title')} form={form} submitLabel={t('common:actions.add')} onClose={onClose}>
      <TextField
        form={form}
        name="text"
        label={t('add.text')}
        placeholder={t('add.placeholder')}
        hint={t(`add.hint_${parent.type}`)}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        autoFocus
      />
    </FormSheet>
  );
}
