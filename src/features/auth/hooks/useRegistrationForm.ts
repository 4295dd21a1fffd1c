import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { createRegistrationSchema, type RegistrationValues } from '../domain/authSchemas';
import { useSessionForm } from './useSessionForm';

export function useRegistrationForm(email: string): AppForm<RegistrationValues> {
  const { t } = useTranslation('auth');
  const form = useSessionForm({
    schema: createRegistrationSchema(),
    defaultValues: { code: '', name: '', password: '' },
    buildSessionRequest: values => buildRequest('post', '/auth/register', { body: { ...values, email } }),
    wrongPasswordMessage: t('validation.existingAccount'),
    isNewCompany: true,
  });
  useUnsavedChangesGuard(form);
  return form;
}
