import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { type AsyncAction, useAction, useToast } from '../../../shared/ui';
import { createRegistrationSchema, type RegistrationValues } from '../domain/authSchemas';
import { useSendRegistrationCode } from './useSendRegistrationCode';
import { useSessionForm } from './useSessionForm';

interface RegistrationViewModel {
  form: AppForm<RegistrationValues>;
  resendCode: AsyncAction;
}

export function useRegistrationScreen(email: string): RegistrationViewModel {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const sendCode = useSendRegistrationCode();
  const form = useSessionForm({
    schema: createRegistrationSchema(),
    defaultValues: { code: '', name: '', password: '' },
    buildSessionRequest: values => buildRequest('post', '/auth/register', { body: { ...values, email } }),
    wrongPasswordMessage: t('validation.existingAccount'),
    isNewCompany: true,
  });
  useUnsavedChangesGuard(form);

  const resendCode = useAction(async () => {
    await sendCode(email);
    showToast(t('registration.codeResent'));
  });

  return { form, resendCode };
}
