import type { LocationProvider, Permissions } from '../../src/shared/ports';

export const browserLocationProvider: LocationProvider = {
  getCoordinates: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        { timeout: 10_000 },
      ),
    ),
};

export const browserPermissions: Permissions = {
  requestAccess: async resource =>
    resource !== 'location' ||
    (await navigator.permissions.query({ name: 'geolocation' })).state !== 'denied',
  openSettings: async () => window.alert('On a phone, this opens the settings for Ridgecap.'),
};
