import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, SubmitButton } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useSessionState } from '../../../shared/session';
import { DetailHeader, Screen } from '../../../shared/ui';
import { CodeField, NewPasswordField } from '../components/CredentialFields';
import { PrivacyLink } from '../components/PrivacyLink';
import { StepIntroduction } from '../components/StepIntroduction';
import { useRedeemInviteForm } from '../hooks/useRedeemInviteForm';

export function RedeemInviteScreen({ route }: ScreenProps<'RedeemInvite'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useRedeemInviteForm(route.params);
  const isSignedIn = useSessionState().status === 'signedIn';
  const isFromLink = Boolean(route.params.code);
  return (
    <Screen
      header={<DetailHeader title={t('invite.title')} />}
      footer={<SubmitButton form={form} label={t('invite.submit')} />}
    >
      <StepIntroduction
        icon={KeyRound}
        title={t(isSignedIn ? 'invite.signedInHeading' : 'invite.heading')}
        message={t(isFromLink ? 'invite.linkMessage' : 'invite.message')}
      />
      <CodeField
        form={form}
        name="code"
        nextName="email"
        label={t('fields.inviteCode')}
        autoFocus={!isFromLink}
      />
      <EmailField
        form={form}
        name="email"
        nextName="password"
        label={t('fields.email')}
        hint={t('invite.emailHint')}
        placeholder={t('fields.emailPlaceholder')}
        autoComplete="username"
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('fields.password')}
        hint={t('fields.newPasswordHint')}
        autoFocus={isFromLink}
      />
      <PrivacyLink />
    </Screen>
  );
}
