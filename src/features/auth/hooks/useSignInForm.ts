import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildRequest } from '../../../shared/api';
import { type AppForm, createEmailSchema, useAppForm } from '../../../shared/forms';
import { useSessionManager } from '../../../shared/session';

export function useSignInForm(): AppForm<{ email: string; password: string }> {
  const { t } = useTranslation('auth');
  const sessionManager = useSessionManager();
  return useAppForm({
    schema: z.object({
      email: createEmailSchema(),
      password: z.string().min(1, t('fields.passwordRequired')),
    }),
    defaultValues: { email: '', password: '' },
    async onSubmit(body) {
      await sessionManager.startSession(
        await sessionManager.http.sendRequest(buildRequest('post', '/auth/login', { body })),
      );
    },
  });
}
