import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, requestMultiple, RESULTS } from 'react-native-permissions';
import type { Permissions } from '../ports';

async function requestCameraAccess(): Promise<boolean> {
  // Android takes the photo in the system's camera app, which needs no permission from this app.
  return Platform.OS === 'android' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

async function requestLocationAccess(): Promise<boolean> {
  // Android 12 needs both permissions in one request, and grants only COARSE for "Approximate".
  const statuses = await requestMultiple(
    Platform.OS === 'android'
      ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
      : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  );
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

export const permissions: Permissions = {
  requestAccess: resource => (resource === 'camera' ? requestCameraAccess() : requestLocationAccess()),
  openSettings: () => openSettings('application'),
};
