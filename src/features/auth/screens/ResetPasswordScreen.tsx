import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { CodeEntryStep } from '../components/CodeEntryStep';
import { NewPasswordField } from '../components/CredentialFields';
import { useResetPasswordForm } from '../hooks/useResetPasswordForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const form = useResetPasswordForm(email);
  return (
    <CodeEntryStep
      flow="reset"
      email={email}
      codeField={{ form, name: 'code', nextName: 'password', label: t('fields.resetCode') }}
    >
      <NewPasswordField
        form={form}
        name="password"
        label={t('fields.newPassword')}
        hint={t('reset.passwordHint')}
      />
    </CodeEntryStep>
  );
}
