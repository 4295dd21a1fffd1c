import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { createLocationProvider } from '../createLocationProvider';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const POSITION = { coords: { latitude: -37.8136, longitude: 144.9631 } } as GeolocationResponse;

const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

beforeEach(() => {
  getCurrentPosition.mockImplementation(onPosition => onPosition(POSITION));
});

test('returns the coordinates of the position', async () => {
  expect(await createLocationProvider().getCoordinates()).toEqual({ lat: -37.8136, lng: 144.9631 });
});

test("disables the library's permission prompt", () => {
  createLocationProvider();

  expect(Geolocation.setRNConfiguration).toHaveBeenLastCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

test("overrides the library's unbounded timeout and cache age", async () => {
  await createLocationProvider().getCoordinates();

  expect(getCurrentPosition.mock.lastCall?.[2]).toMatchObject({ timeout: 8000, maximumAge: 60000 });
});

test('returns a low-accuracy position when GPS is unavailable', async () => {
  getCurrentPosition.mockImplementation((onPosition, onError, options) =>
    options?.enableHighAccuracy
      ? onError?.({ code: ERROR_CODES.POSITION_UNAVAILABLE } as GeolocationError)
      : onPosition(POSITION),
  );

  expect(await createLocationProvider().getCoordinates()).toEqual({ lat: -37.8136, lng: 144.9631 });
});

test.each(Object.entries(ERROR_CODES))('returns null on %s', async (_errorName, code) => {
  getCurrentPosition.mockImplementation((_onPosition, onError) => onError?.({ code } as GeolocationError));

  expect(await createLocationProvider().getCoordinates()).toBeNull();
});
