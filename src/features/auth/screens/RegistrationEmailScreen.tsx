import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, Notice, ProgressSteps, Screen } from '../../../shared/ui';
import { CodeRecipientField } from '../components/CredentialFields';
import { StepIntroduction } from '../components/StepIntroduction';
import { useCodeRequestForm } from '../hooks/useCodeRequestForm';

export function RegistrationEmailScreen({ route }: ScreenProps<'RegistrationEmail'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useCodeRequestForm('Registration', route.params.email);
  return (
    <Screen
      header={<DetailHeader title={t('registration.title')} />}
      footer={<SubmitButton form={form} label={t('code.send')} />}
    >
      <ProgressSteps steps={['in_progress', 'not_started', 'not_started']} />
      <StepIntroduction
        icon={HardHat}
        title={t('registration.emailHeading')}
        message={t('registration.emailMessage')}
      />
      <CodeRecipientField form={form} />
      <Notice tone="neutral" message={t('registration.invitedHint')} />
    </Screen>
  );
}
