import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, Notice, ProgressSteps, Screen } from '../../../shared/ui';
import { StepIntroduction } from '../components/StepIntroduction';
import { useRegistrationEmailForm } from '../hooks/useRegistrationEmailForm';

export function RegistrationEmailScreen({ route }: ScreenProps<'RegistrationEmail'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useRegistrationEmailForm(route.params.email);
  return (
    <Screen
      header={<DetailHeader title={t('registration.title')} />}
      footer={<SubmitButton form={form} label={t('registration.sendCode')} />}
    >
      <ProgressSteps steps={['in_progress', 'not_started', 'not_started']} />
      <StepIntroduction
        icon={HardHat}
        title={t('registration.emailHeading')}
        message={t('registration.emailMessage')}
      />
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
      <Notice tone="neutral" message={t('registration.invitedHint')} />
    </Screen>
  );
}
