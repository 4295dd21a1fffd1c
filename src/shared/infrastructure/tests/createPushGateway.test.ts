import { Platform } from 'react-native';
import { createPushGateway } from '../createPushGateway';

function createGateway() {
  const sendRequest = jest.fn().mockResolvedValue(undefined);
  return { gateway: createPushGateway({ sendRequest, onEvent: jest.fn() }), sendRequest };
}

test.each(['ios', 'android'] as const)('registers the token with platform %s', async platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { gateway, sendRequest } = createGateway();

  await gateway.register('installation-1');

  expect(sendRequest).toHaveBeenCalledWith({
    method: 'put',
    url: '/push-tokens',
    body: { token: 'installation-1', platform },
  });
});

test("unregisters the token even if this launch's registration failed", async () => {
  const { gateway, sendRequest } = createGateway();
  sendRequest.mockRejectedValueOnce(new Error('no signal'));
  await expect(gateway.register('installation-1')).rejects.toThrow('no signal');

  await gateway.unregister();

  expect(sendRequest).toHaveBeenLastCalledWith({ method: 'delete', url: '/push-tokens/installation-1' });
});

test('sends nothing to unregister before it has a token', async () => {
  const { gateway, sendRequest } = createGateway();

  await gateway.unregister();

  expect(sendRequest).not.toHaveBeenCalled();
});
