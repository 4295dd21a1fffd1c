import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { LiveConnection } from '../LiveConnection';

const SESSION = buildSession('sales');

async function openConnection() {
  const phone = new FakePhone({ apiUrl: 'https://api.example.com' });
  const sessionManager = await storeSession(phone, SESSION);
  const requestPull = jest.fn();
  const connection = new LiveConnection(phone.services, sessionManager.createApiClient(), requestPull);
  connection.connect();
  return { connection, requestPull, sockets: phone.sockets, socket: phone.sockets[0]! };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token in the first message and not in the URL', async () => {
  const { socket } = await openConnection();

  socket.handlers.onOpen();

  expect([socket.url, socket.sentMessages]).toEqual([
    'wss://api.example.com/live',
    [{ token: SESSION.accessToken }],
  ]);
});

test('pulls when records have changed', async () => {
  const { socket, requestPull } = await openConnection();

  socket.handlers.onMessage('{"type": "records_changed"}');

  expect(requestPull).toHaveBeenCalledTimes(1);
});

test('pulls when the token is refused, so that it is refreshed', async () => {
  const { socket, requestPull } = await openConnection();

  socket.handlers.onClose(4401);

  expect(requestPull).toHaveBeenCalledTimes(1);
});

test('reconnects after the socket closes', async () => {
  const { socket, sockets } = await openConnection();

  socket.handlers.onClose(1006);
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

test('does not reconnect after a disconnect', async () => {
  const { connection, socket, sockets } = await openConnection();
  socket.handlers.onClose(1006);

  connection.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
