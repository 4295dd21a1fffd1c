import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { tokenStore } from '../tokenStore';

const mockPasswordsByService = new Map<string, string>();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) =>
      mockPasswordsByService.has(service) && { password: mockPasswordsByService.get(service) },
  ),
  setGenericPassword: jest.fn(async (_username, password, { service }) =>
    mockPasswordsByService.set(service, password),
  ),
  resetGenericPassword: jest.fn(async ({ service }) => mockPasswordsByService.delete(service)),
}));

beforeEach(() => mockPasswordsByService.clear());

test('reads null from an empty keychain', async () => {
  expect(await tokenStore.readSecret()).toBeNull();
});

test('reads the secret that was written', async () => {
  await tokenStore.writeSecret('tokens');

  expect(await tokenStore.readSecret()).toBe('tokens');
});

test('reads null after the secret is deleted', async () => {
  await tokenStore.writeSecret('tokens');

  await tokenStore.deleteSecret();

  expect(await tokenStore.readSecret()).toBeNull();
});

test('reads null when Android cannot decrypt the entry', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce({ code: 'E_STORAGE_ACCESS_ERROR' });

  expect(await tokenStore.readSecret()).toBeNull();
});

test('restricts the secret to this device', async () => {
  await tokenStore.writeSecret('tokens');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]?.accessible).toBe(
    'AccessibleAfterFirstUnlockThisDeviceOnly',
  );
});

test('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockRejectedValueOnce({ code: 'E_STORAGE_ACCESS_ERROR' });

  await expect(tokenStore.writeSecret('tokens')).rejects.toEqual({ code: 'E_STORAGE_ACCESS_ERROR' });
});
