import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { createInviteSchema, type InviteValues } from '../domain/authSchemas';
import { useSessionForm } from './useSessionForm';

export function useRedeemInviteForm(email: string): AppForm<InviteValues> {
  const { t } = useTranslation('auth');
  const form = useSessionForm({
    schema: createInviteSchema(),
    defaultValues: { code: '', email, password: '' },
    buildSessionRequest: body => buildRequest('post', '/auth/invite/redeem', { body }),
    wrongPasswordMessage: t('validation.existingAccount'),
  });
  useUnsavedChangesGuard(form);
  return form;
}
