import Geolocation from '@react-native-community/geolocation';
import type { Coordinates, LocationProvider } from '../ports';

const POSITION_TIMEOUT_MS = 8_000;
const MAX_POSITION_AGE_MS = 60_000;

function requestPosition(accuracy: 'high' | 'low'): Promise<Coordinates | null> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      {
        enableHighAccuracy: accuracy === 'high',
        timeout: POSITION_TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
      },
    );
  });
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // The library's Play Services provider ignores `timeout`.
    locationProvider: 'android',
  });

  return {
    // On Android, high accuracy is GPS alone, which fails indoors and with approximate-only permission.
    getCoordinates: async () => (await requestPosition('high')) ?? requestPosition('low'),
  };
}
