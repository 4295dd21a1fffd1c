import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '../../../shared/api';
import {
  createEmailSchema,
  createRequiredTextSchema,
  EmailField,
  FormSheet,
  TextField,
  useAppForm,
} from '../../../shared/forms';
import { Text } from '../../../shared/ui';

interface AddOwnerSheetProps {
  /** Says when the owner will be e-mailed. */
  message: string;
  onAdd(owner: Schemas['JointOwnerCreate']): Promise<void>;
  onClose(): void;
}

export function AddOwnerSheet({ message, onAdd, onClose }: AddOwnerSheetProps): ReactNode {
  const { t } = useTranslation('owners');
  const form = useAppForm({
    schema: z.object({ name: createRequiredTextSchema(t('add.nameRequired')), email: createEmailSchema() }),
    defaultValues: { name: '', email: '' },
    onSubmit: onAdd,
  });
  return (
    <FormSheet title={t('add.title')} form={form} submitLabel={t('add.confirm')} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('add.name')}
        autoCapitalize="words"
        autoCorrect={false}
        nextName="email"
        autoFocus
      />
      <EmailField form={form} name="email" label={t('add.email')} hint={t('add.emailHint')} />
      <Text variant="secondary">{message}</Text>
    </FormSheet>
  );
}
