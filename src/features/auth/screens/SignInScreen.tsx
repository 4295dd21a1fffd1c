import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField, SubmitButton } from '../../../shared/forms';
import { House, Screen } from '../../../shared/ui';
import { useSignInForm } from '../hooks/useSignInForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSignInForm();
  return (
    <Screen>
      <House phase="complete" />
      <EmailField form={form} name="email" nextName="password" label={t('fields.email')} />
      <PasswordField form={form} name="password" label={t('fields.password')} />
      <SubmitButton form={form} label={t('signIn.submit')} />
    </Screen>
  );
}
