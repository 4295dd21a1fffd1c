import { buildRequest } from '../../../shared/api';
import { useSessionManager } from '../../../shared/session';
import { CODE_FLOWS, type CodeFlow } from '../domain/codeFlows';

export function useSendCode(flow: CodeFlow): (email: string) => Promise<void> {
  const { http } = useSessionManager();
  return email => http.sendRequest(buildRequest('post', CODE_FLOWS[flow].codePath, { body: { email } }));
}
