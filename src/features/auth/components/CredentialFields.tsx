import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FieldProps, PasswordField, TextField } from '../../../shared/forms';

interface CredentialFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  nextName?: Path<Values>;
  autoFocus?: boolean;
}

/** The 8-character code of an invite, registration or password reset e-mail. */
export function CodeField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <TextField
      {...props}
      placeholder={t('fields.codePlaceholder')}
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
    />
  );
}

/** The last field of a form that sets a password. Its return key submits the form. */
export function NewPasswordField<Values extends FieldValues>(props: CredentialFieldProps<Values>): ReactNode {
  return (
    <PasswordField
      {...props}
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={props.form.submit}
    />
  );
}
