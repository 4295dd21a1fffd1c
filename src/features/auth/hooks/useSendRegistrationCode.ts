import { buildRequest } from '../../../shared/api';
import { useSessionManager } from '../../../shared/session';

export function useSendRegistrationCode(): (email: string) => Promise<void> {
  const { http } = useSessionManager();
  return email => http.sendRequest(buildRequest('post', '/auth/register/code', { body: { email } }));
}
