import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import type { RouteParams } from '../../../shared/navigation';
import { createInviteSchema, type InviteValues } from '../domain/authSchemas';
import { useSessionForm } from './useSessionForm';

export function useRedeemInviteForm({
  email,
  code = '',
}: RouteParams['RedeemInvite']): AppForm<InviteValues> {
  const { t } = useTranslation('auth');
  const form = useSessionForm({
    schema: createInviteSchema(),
    defaultValues: { code, email, password: '' },
    buildSessionRequest: body => buildRequest('post', '/auth/invite/redeem', { body }),
    wrongPasswordMessage: t('validation.existingAccount'),
  });
  useUnsavedChangesGuard(form);

  // A link that arrives while this screen is open changes its params without mounting it again.
  const { reset } = form;
  useEffect(() => reset({ code, email, password: '' }), [reset, code, email]);

  return form;
}
