import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from '../createConnectivity';

type ConnectionState = Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>;

const mockHandlers = new Set<(state: ConnectionState) => void>();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(handler => {
    mockHandlers.add(handler);
    return () => mockHandlers.delete(handler);
  }),
}));

function emitState(state: ConnectionState) {
  mockHandlers.forEach(handler => handler(state));
}

function subscribeListener() {
  const listener = jest.fn();
  const removeListener = createConnectivity('https://api.example.com').onChange(listener);
  return { listener, removeListener };
}

function getConfiguration() {
  createConnectivity('https://api.example.com');
  return jest.mocked(NetInfo.configure).mock.lastCall![0];
}

beforeEach(() => mockHandlers.clear());

test("polls the API's health route", () => {
  expect(getConfiguration()).toMatchObject({
    reachabilityUrl: 'https://api.example.com/health',
    reachabilityMethod: 'GET',
  });
});

test('treats a 200 from the API as reachable', async () => {
  const response = new Response('{}', { headers: { 'X-Ridgecap-Request-Id': '1' } });

  expect(await getConfiguration().reachabilityTest!(response)).toBe(true);
});

test('treats a 200 from a captive portal as unreachable', async () => {
  expect(await getConfiguration().reachabilityTest!(new Response('<html>'))).toBe(false);
});

test.each<[ConnectionState, boolean]>([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as %s', (state, expected) => {
  const { listener } = subscribeListener();

  emitState(state);

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('skips a state that does not change the reported value', () => {
  const { listener } = subscribeListener();

  emitState({ isConnected: false, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('does not call a removed listener', () => {
  const { listener, removeListener } = subscribeListener();

  removeListener();
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener).not.toHaveBeenCalled();
});
