import { Platform } from 'react-native';
import { AndroidDatePicker } from '../AndroidDatePicker';
import { createNativeServices } from '../createNativeServices';
import { IosDatePicker } from '../IosDatePicker';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-blob-util', () => ({ fs: {} }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-pdf', () => jest.fn());
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));
// Node has no XMLHttpRequest, without which `getAdapter('xhr')` throws.
jest.mock('axios', () => ({ getAdapter: jest.fn() }));

const API_URL = 'https://api.example.com';

test('uses the inline calendar on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createNativeServices(API_URL).DatePicker).toBe(IosDatePicker);
});

test('uses the date dialog on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(createNativeServices(API_URL).DatePicker).toBe(AndroidDatePicker);
});

test('clearing one storage keeps the entries of another', async () => {
  const { openStorage } = createNativeServices(API_URL);
  await openStorage('queue').setMany({ entry: 'note' });

  await openStorage('replica').clear();

  expect(await openStorage('queue').getMany(['entry'])).toEqual({ entry: 'note' });
});
