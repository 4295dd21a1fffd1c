import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { buildRequest } from '../../api';
import { SessionManager } from '../SessionManager';

const SESSION = buildSession('sales');
const REQUEST = buildRequest('get', '/leads', {});

async function signInWithExpiredToken() {
  const phone = new FakePhone();
  phone.network.stubResponse('GET /leads', ({ headers }) =>
    headers.Authorization === 'Bearer refreshed'
      ? { body: 'leads' }
      : { status: 401, body: { code: 'invalid_token', message: 'expired' } },
  );
  phone.network.stubResponse('POST /auth/refresh', { body: { ...SESSION, accessToken: 'refreshed' } });
  const sessionManager = await storeSession(phone, SESSION);
  return { phone, network: phone.network, sessionManager, api: sessionManager.createApiClient() };
}

test('repeats a request with a refreshed token', async () => {
  const { api } = await signInWithExpiredToken();

  expect(await api.sendRequest(REQUEST)).toBe('leads');
});

test('shares one refresh between concurrent requests', async () => {
  const { api, network } = await signInWithExpiredToken();

  await Promise.all([api.sendRequest(REQUEST), api.sendRequest(REQUEST), api.sendRequest(REQUEST)]);

  expect(network.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  ['invalid_token', 'expired'],
  ['member_deactivated', 'deactivated'],
])('signs out when the refresh is refused with %s', async (code, reason) => {
  const { api, network, sessionManager } = await signInWithExpiredToken();
  network.stubRefusal('POST /auth/refresh', 401, code);

  await Promise.allSettled([api.sendRequest(REQUEST)]);

  expect(sessionManager.state.getValue()).toEqual({ status: 'signedOut', reason });
});

test.each([
  ['a server error', { status: 503 }],
  ["a captive portal's 401", { status: 401, body: '<html>' }],
  ["a captive portal's 200", { body: '<html>', headers: {} }],
])('keeps the session when the refresh gets %s', async (_name, response) => {
  const { api, network, sessionManager } = await signInWithExpiredToken();
  network.stubResponse('POST /auth/refresh', response);

  await Promise.allSettled([api.sendRequest(REQUEST)]);

  expect(sessionManager.state.getValue()).toMatchObject({ status: 'signedIn', session: SESSION });
});

test("never sends one member's request with another's token", async () => {
  const { api, network, sessionManager } = await signInWithExpiredToken();
  await sessionManager.startSession(buildSession('admin', 'other-member'));

  await Promise.allSettled([api.sendRequest(REQUEST)]);

  expect(network.requests).toEqual([]);
});

test('ignores a keychain entry that outlived an uninstall', async () => {
  const { phone } = await signInWithExpiredToken();
  phone.storages.clear();
  const sessionManager = new SessionManager(phone.services);

  await sessionManager.restoreSession();

  expect(sessionManager.state.getValue().status).toBe('signedOut');
});
