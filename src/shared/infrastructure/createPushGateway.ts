import { Platform } from 'react-native';
import { buildRequest } from '../api';
import type { PushGateway, PushTransport } from '../ports';

/** No push vendor is involved: events arrive over the socket, so only while the app is running. */
export function createPushGateway(transport: PushTransport): PushGateway {
  let currentToken: string | undefined;
  return {
    async register(token) {
      // Set before the request, because an earlier launch may have registered the token even if this one fails.
      currentToken = token;
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      await transport.sendRequest(buildRequest('put', '/push-tokens', { body: { token, platform } }));
    },

    async unregister() {
      if (currentToken) {
        await transport.sendRequest(
          buildRequest('delete', '/push-tokens/{token}', { path: { token: currentToken } }),
        );
      }
    },

    onMessage: handler => transport.onEvent(handler),
  };
}
