import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, ProgressSteps, Screen } from '../../../shared/ui';
import { NewPasswordField, ResendableCodeField } from '../components/CredentialFields';
import { PrivacyLink } from '../components/PrivacyLink';
import { StepIntroduction } from '../components/StepIntroduction';
import { useRegistrationForm } from '../hooks/useRegistrationForm';
import { useResendCode } from '../hooks/useResendCode';

export function RegistrationScreen({ route }: ScreenProps<'Registration'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const form = useRegistrationForm(email);
  const resendCode = useResendCode('Registration', email);
  return (
    <Screen
      header={<DetailHeader title={t('registration.title')} />}
      footer={<SubmitButton form={form} label={t('registration.submit')} />}
    >
      <ProgressSteps steps={['complete', 'in_progress', 'not_started']} />
      <StepIntroduction
        icon={MailCheck}
        title={t('code.heading')}
        message={t('registration.codeMessage', { email })}
      />
      <ResendableCodeField
        form={form}
        name="code"
        nextName="name"
        label={t('fields.confirmationCode')}
        resendCode={resendCode}
      />
      <TextField
        form={form}
        name="name"
        nextName="password"
        label={t('fields.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('fields.password')}
        hint={t('fields.newPasswordHint')}
      />
      <PrivacyLink />
    </Screen>
  );
}
