import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, PasswordField, TextField } from '../../../shared/forms';

/** The 8-character code of an invite or registration e-mail. */
export function CodeField<Values extends FieldValues>(
  props: FieldProps<Values> & { nextName: Path<Values> },
): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      {...props}
      placeholder={t('fields.codePlaceholder')}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      autoFocus
    />
  );
}

/** The last field of a form that creates an account. Its return key submits the form. */
export function NewPasswordField<Values extends FieldValues>({
  form,
  name,
}: Pick<FieldProps<Values>, 'form' | 'name'>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <PasswordField
      form={form}
      name={name}
      label={t('fields.password')}
      hint={t('fields.newPasswordHint')}
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={form.submit}
    />
  );
}
