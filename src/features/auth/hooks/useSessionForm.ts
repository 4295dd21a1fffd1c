import type { Path } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, type ApiRequest } from '../../../shared/api';
import { type AppForm, useAppForm } from '../../../shared/forms';
import { type Session, useSessionManager } from '../../../shared/session';

interface SessionFormOptions<Values> {
  schema: z.ZodType<Values, Values>;
  defaultValues: Values;
  buildSessionRequest(values: Values): ApiRequest<Session>;
  wrongPasswordMessage: string;
  /** Opens Company setup instead of the company picker. */
  isNewCompany?: boolean;
  /** Runs before a `member_deactivated` refusal is shown. */
  onDeactivated?(values: Values): Promise<void>;
}

/** A form with a password, whose request starts a session. */
export function useSessionForm<Values extends { password: string }>({
  schema,
  defaultValues,
  buildSessionRequest,
  wrongPasswordMessage,
  isNewCompany,
  onDeactivated,
}: SessionFormOptions<Values>): AppForm<Values> {
  const sessionManager = useSessionManager();
  const form = useAppForm({ schema, defaultValues, onSubmit: startSession });

  async function startSession(values: Values): Promise<void> {
    try {
      const session = await sessionManager.http.sendRequest(buildSessionRequest(values));
      await sessionManager.signIn(session, { isNewCompany });
    } catch (error) {
      if (error instanceof ApiError && error.code === 'member_deactivated') {
        await onDeactivated?.(values);
      }
      if (!(error instanceof ApiError && error.code === 'invalid_credentials')) {
        throw error;
      }
      // A 401 names no field, so `useAppForm` would show it at the submit button.
      form.setError('password' as Path<Values>, { message: wrongPasswordMessage }, { shouldFocus: true });
    }
  }

  return form;
}
