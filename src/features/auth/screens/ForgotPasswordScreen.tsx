import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, Notice, ProgressSteps, Screen } from '../../../shared/ui';
import { CodeRecipientField } from '../components/CredentialFields';
import { StepIntroduction } from '../components/StepIntroduction';
import { useCodeRequestForm } from '../hooks/useCodeRequestForm';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useCodeRequestForm('ResetPassword', route.params.email);
  return (
    <Screen
      header={<DetailHeader title={t('reset.title')} />}
      footer={<SubmitButton form={form} label={t('code.send')} />}
    >
      <ProgressSteps steps={['in_progress', 'not_started']} />
      <StepIntroduction
        icon={LockKeyhole}
        title={t('reset.emailHeading')}
        message={t('reset.emailMessage')}
      />
      <CodeRecipientField form={form} />
      <Notice tone="neutral" message={t('reset.invitedHint')} />
    </Screen>
  );
}
