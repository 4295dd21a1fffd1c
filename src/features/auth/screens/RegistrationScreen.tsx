import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitButton, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, DetailHeader, ProgressSteps, Screen } from '../../../shared/ui';
import { CodeField, NewPasswordField } from '../components/CredentialFields';
import { StepIntroduction } from '../components/StepIntroduction';
import { useRegistrationScreen } from '../hooks/useRegistrationScreen';

export function RegistrationScreen({ route }: ScreenProps<'Registration'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const { form, resendCode } = useRegistrationScreen(email);
  return (
    <Screen
      header={<DetailHeader title={t('registration.title')} />}
      footer={<SubmitButton form={form} label={t('registration.submit')} />}
    >
      <ProgressSteps steps={['complete', 'in_progress', 'not_started']} />
      <StepIntroduction
        icon={MailCheck}
        title={t('registration.codeHeading')}
        message={t('registration.codeMessage', { email })}
      />
      <View className="-mb-2">
        <CodeField form={form} name="code" nextName="name" label={t('fields.confirmationCode')} />
        <Button
          label={t('registration.resendCode')}
          variant="link"
          className="self-start"
          isBusy={resendCode.isRunning}
          onPress={resendCode.run}
        />
      </View>
      <TextField
        form={form}
        name="name"
        nextName="password"
        label={t('fields.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <NewPasswordField form={form} name="password" />
    </Screen>
  );
}
