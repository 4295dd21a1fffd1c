import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { CodeEntryStep } from '../components/CodeEntryStep';
import { NewPasswordField } from '../components/CredentialFields';
import { PrivacyLink } from '../components/PrivacyLink';
import { useRegistrationForm } from '../hooks/useRegistrationForm';

export function RegistrationScreen({ route }: ScreenProps<'Registration'>): ReactNode {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const form = useRegistrationForm(email);
  return (
    <CodeEntryStep
      flow="registration"
      email={email}
      codeField={{ form, name: 'code', nextName: 'name', label: t('fields.confirmationCode') }}
    >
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
    </CodeEntryStep>
  );
}
