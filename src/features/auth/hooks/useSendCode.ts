import { buildRequest } from '../../../shared/api';
import { useSessionManager } from '../../../shared/session';

const CODE_REQUEST_PATHS = {
  Registration: '/auth/register/code',
  ResetPassword: '/auth/reset-password/code',
} as const;

/** A screen that takes an e-mailed code. */
export type CodeRouteName = keyof typeof CODE_REQUEST_PATHS;

export function useSendCode(routeName: CodeRouteName): (email: string) => Promise<void> {
  const { http } = useSessionManager();
  return email => http.sendRequest(buildRequest('post', CODE_REQUEST_PATHS[routeName], { body: { email } }));
}
