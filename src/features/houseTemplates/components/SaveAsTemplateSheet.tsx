import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField, useAppForm } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useMutate } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { createHouseTemplate } from '../application/houseTemplateMutations';
import { createTemplateSchema, type TemplateFields, toTemplateFields } from '../domain/templateFields';
import { ItemsErrorNotice } from './ItemsErrorNotice';

interface SaveAsTemplateSheetProps {
  /** The fields of a quote, or of another template. */
  source: Omit<TemplateFields, 'name'>;
  onClose(): void;
}

export function SaveAsTemplateSheet({ source, onClose }: SaveAsTemplateSheetProps): ReactNode {
  const { t } = useTranslation('houseTemplates');
  const mutate = useMutate();
  const showToast = useToast();
  const form = useAppForm({
    schema: createTemplateSchema(),
    defaultValues: toTemplateFields(source),
    async onSubmit(fields) {
      await mutate(createHouseTemplate, { id: generateId(), fields });
      showToast(t('editor.saved'));
      onClose();
    },
  });
  return (
    <FormSheet title={t('saveAs.title')} form={form} submitLabel={t('editor.save')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        hint={t('saveAs.hint', { count: source.items.length })}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <ItemsErrorNotice form={form} />
    </FormSheet>
  );
}
