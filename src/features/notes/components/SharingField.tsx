import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, SwitchField } from '../../../shared/forms';
import { ListGroup } from '../../../shared/ui';
import type { NoteFields } from '../domain/noteSchema';

export function SharingField({ form }: { form: AppForm<NoteFields> }): ReactNode {
  const { t } = useTranslation('notes');
  return (
    <ListGroup>
      <SwitchField
        form={form}
        name="sharedWithCustomer"
        label={t('fields.sharedWithCustomer')}
        hint={t('form.sharingHint')}
      />
    </ListGroup>
  );
}
