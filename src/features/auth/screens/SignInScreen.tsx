import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmailField, PasswordField, SubmitButton } from '../../../shared/forms';
import { Button, Notice, Text, useIsCompactWindow } from '../../../shared/ui';
import { HeroScreen } from '../components/HeroScreen';
import { Logo } from '../components/Logo';
import { useSignInScreen } from '../hooks/useSignInScreen';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { form, signOutMessage, openInvite, openPasswordReset, openRegistration } = useSignInScreen();
  const isCompact = useIsCompactWindow();
  return (
    <HeroScreen>
      <Logo />
      {signOutMessage ? <Notice tone="warning" message={signOutMessage} /> : null}
      {!signOutMessage && !isCompact && <Text color="muted-foreground">{t('signIn.tagline')}</Text>}
      <EmailField
        form={form}
        name="email"
        nextName="password"
        label={t('fields.email')}
        placeholder={t('fields.emailPlaceholder')}
        autoComplete="username"
      />
      <PasswordField
        form={form}
        name="password"
        label={t('fields.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <View className="gap-3 pt-1">
        <SubmitButton form={form} label={t('signIn.submit')} />
        <Button label={t('signIn.openInvite')} variant="secondary" onPress={openInvite} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Button label={t('signIn.openPasswordReset')} variant="link" onPress={openPasswordReset} />
        <Button label={t('registration.title')} variant="link" onPress={openRegistration} />
      </View>
    </HeroScreen>
  );
}
