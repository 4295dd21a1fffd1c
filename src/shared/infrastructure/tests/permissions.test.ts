import { Platform } from 'react-native';
import {
  openSettings,
  type Permission,
  type PermissionStatus,
  request,
  requestMultiple,
} from 'react-native-permissions';
import { permissions } from '../permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

function mockStatuses(statuses: Partial<Record<Permission, PermissionStatus>>) {
  const getStatus = (permission: Permission) => statuses[permission] ?? 'unavailable';
  jest.mocked(request).mockImplementation(async permission => getStatus(permission));
  (requestMultiple as jest.Mock).mockImplementation(async (requestedPermissions: Permission[]) =>
    Object.fromEntries(requestedPermissions.map(permission => [permission, getStatus(permission)])),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  const STATUS_CASES: [PermissionStatus, boolean][] = [
    ['granted', true],
    ['denied', false],
    ['blocked', false],
    ['unavailable', false],
  ];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test.each(STATUS_CASES)('camera status %s resolves to %s', async (status, expected) => {
    mockStatuses({ 'ios.permission.CAMERA': status });

    expect(await permissions.requestAccess('camera')).toBe(expected);
  });

  test.each(STATUS_CASES)('location status %s resolves to %s', async (status, expected) => {
    mockStatuses({ 'ios.permission.LOCATION_WHEN_IN_USE': status });

    expect(await permissions.requestAccess('location')).toBe(expected);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('grants camera access without a prompt', async () => {
    expect(await permissions.requestAccess('camera')).toBe(true);
    expect(request).not.toHaveBeenCalled();
  });

  test.each<[PermissionStatus, PermissionStatus, boolean]>([
    ['granted', 'granted', true],
    ['denied', 'granted', true],
    ['denied', 'denied', false],
    ['blocked', 'blocked', false],
    ['unavailable', 'unavailable', false],
  ])('location statuses fine=%s and coarse=%s resolve to %s', async (fineStatus, coarseStatus, expected) => {
    mockStatuses({
      'android.permission.ACCESS_FINE_LOCATION': fineStatus,
      'android.permission.ACCESS_COARSE_LOCATION': coarseStatus,
    });

    expect(await permissions.requestAccess('location')).toBe(expected);
  });
});

test("opens the app's page in the system settings", async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
