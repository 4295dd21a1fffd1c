import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import type { AppForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { useSessionManager, useSessionState } from '../../../shared/session';
import { createSignInSchema, type SignInValues } from '../domain/authSchemas';
import { useSessionForm } from './useSessionForm';

interface SignInViewModel {
  form: AppForm<SignInValues>;
  /** Why the previous session ended, unless the member ended it. */
  signOutMessage: string | null;
  openInvite(): void;
  openPasswordReset(): void;
  openRegistration(): void;
}

export function useSignInScreen(): SignInViewModel {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { workspaces } = useSessionManager();
  const state = useSessionState();
  const reason = state.status === 'signedOut' ? state.reason : undefined;
  const form = useSessionForm({
    schema: createSignInSchema(),
    defaultValues: { email: '', password: '' },
    buildSessionRequest: body => buildRequest('post', '/auth/login', { body }),
    wrongPasswordMessage: t('errors.invalid_credentials'),
    // A session that expired before the deactivation has left its data on the phone.
    onDeactivated: ({ email }) => workspaces.markForDeletion(entry => entry.accountEmail === email),
  });

  return {
    form,
    signOutMessage: reason && reason !== 'requested' ? t(`signIn.${reason}`) : null,
    openInvite: () => navigation.navigate('RedeemInvite', { email: form.getValues('email') }),
    openPasswordReset: () => navigation.navigate('ForgotPassword', { email: form.getValues('email') }),
    openRegistration: () => navigation.navigate('RegistrationEmail', { email: form.getValues('email') }),
  };
}
