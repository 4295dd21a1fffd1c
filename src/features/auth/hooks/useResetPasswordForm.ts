import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { createResetSchema, type ResetValues } from '../domain/authSchemas';
import { useSessionForm } from './useSessionForm';

export function useResetPasswordForm(email: string): AppForm<ResetValues> {
  const { t } = useTranslation('auth');
  const form = useSessionForm({
    schema: createResetSchema(),
    defaultValues: { code: '', password: '' },
    buildSessionRequest: values =>
      buildRequest('post', '/auth/reset-password', { body: { ...values, email } }),
    wrongPasswordMessage: t('errors.invalid_credentials'),
  });
  useUnsavedChangesGuard(form);
  return form;
}
