import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, ProgressSteps, Screen } from '../../../shared/ui';
import { NewPasswordField, ResendableCodeField } from '../components/CredentialFields';
import { StepIntroduction } from '../components/StepIntroduction';
import { useResendCode } from '../hooks/useResendCode';
import { useResetPasswordForm } from '../hooks/useResetPasswordForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const form = useResetPasswordForm(email);
  const resendCode = useResendCode('ResetPassword', email);
  return (
    <Screen
      header={<DetailHeader title={t('reset.title')} />}
      footer={<SubmitButton form={form} label={t('reset.submit')} />}
    >
      <ProgressSteps steps={['complete', 'in_progress']} />
      <StepIntroduction
        icon={MailCheck}
        title={t('code.heading')}
        message={t('reset.codeMessage', { email })}
      />
      <ResendableCodeField
        form={form}
        name="code"
        nextName="password"
        label={t('fields.resetCode')}
        resendCode={resendCode}
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('fields.newPassword')}
        hint={t('reset.passwordHint')}
      />
    </Screen>
  );
}
