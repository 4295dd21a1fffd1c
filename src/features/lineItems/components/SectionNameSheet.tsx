import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequiredTextSchema, FormSheet, TextField, useAppForm } from '../../../shared/forms';
import type { SectionNameSheetProps } from '../hooks/useSectionEditor';

export function SectionNameSheet({ name, onSave, onClose }: SectionNameSheetProps): ReactNode {
  const { t } = useTranslation(['lineItems', 'common']);
  const isNew = name === undefined;
  const form = useAppForm({
    schema: z.object({ name: createRequiredTextSchema(t('section.nameRequired')) }),
    defaultValues: { name: name ?? '' },
    onSubmit: values => {
      onClose();
      onSave(values.name);
    },
  });
  return (
    <FormSheet
      title={t(isNew ? 'section.newTitle' : 'section.rename')}
      form={form}
      submitLabel={t(isNew ? 'section.addFirstItem' : 'common:actions.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('section.name')}
        placeholder={t('section.placeholder')}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
