import type { ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type AppForm, ChipsField, SwitchField, TextField } from '../../../shared/forms';
import { ListGroup } from '../../../shared/ui';
import { useIsEmailHeld } from '../../emailHold';
import { DOCUMENT_CATEGORIES, type DocumentFields } from '../domain/documentSchema';

interface DetailFieldsProps<Values extends DocumentFields> {
  form: AppForm<Values>;
  jobId: string;
}

export function DetailFields<Values extends DocumentFields>({
  form,
  jobId,
}: DetailFieldsProps<Values>): ReactNode {
  const { t } = useTranslation('documents');
  const isEmailHeld = useIsEmailHeld(jobId);
  const getFieldProps = (name: keyof DocumentFields): { name: Path<Values>; label: string } => ({
    name: name as Path<Values>,
    label: t(`fields.${name}`),
  });
  return (
    <>
      <TextField
        form={form}
        {...getFieldProps('title')}
        placeholder={t('form.titlePlaceholder')}
        enterKeyHint="done"
      />
      <ChipsField
        form={form}
        {...getFieldProps('category')}
        options={DOCUMENT_CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) }))}
      />
      <ListGroup>
        <SwitchField
          form={form}
          {...getFieldProps('sharedWithCustomer')}
          hint={t(isEmailHeld ? 'form.heldSharingHint' : 'form.sharingHint')}
        />
      </ListGroup>
    </>
  );
}
