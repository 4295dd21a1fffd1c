import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type AppForm, EmailField, type FieldProps, PasswordField, TextField } from '../../../shared/forms';
import { type AsyncAction, Button } from '../../../shared/ui';

interface CredentialFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  nextName?: Path<Values>;
  autoFocus?: boolean;
}

/** The only field of a form that requests a code. */
export function CodeRecipientField({ form }: { form: AppForm<{ email: string }> }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <EmailField
      form={form}
      name="email"
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      autoComplete="email"
      autoFocus
      enterKeyHint="send"
      onSubmitEditing={form.submit}
    />
  );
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

export function ResendableCodeField<Values extends FieldValues>({
  resendCode,
  ...props
}: CredentialFieldProps<Values> & { resendCode: AsyncAction }): ReactNode {
  const { t } = useTranslation('auth');
  return (
    <View className="-mb-2">
      <CodeField {...props} autoFocus />
      <Button
        label={t('code.resend')}
        variant="link"
        className="self-start"
        isBusy={resendCode.isRunning}
        onPress={resendCode.run}
      />
    </View>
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
