import { useEffect, useState } from 'react';
import { type Coordinates, type Permissions, type Services, useServices } from '../../../shared/ports';

// An entry point creates one `Permissions` per process, so a denial lasts until the next launch.
const locationDenials = new WeakSet<Permissions>();

async function requestCoordinates({ permissions, locationProvider }: Services): Promise<Coordinates | null> {
  if (locationDenials.has(permissions)) {
    return null;
  }
  if (await permissions.requestAccess('location')) {
    return locationProvider.getCoordinates();
  }
  locationDenials.add(permissions);
  return null;
}

/** Requests the phone's position once. Returns null until it arrives, and if it is denied or fails. */
export function useCoordinates(isEnabled: boolean): Coordinates | null {
  const services = useServices();
  const [coordinates, setCoordinates] = useState<Coordinates | null>(null);

  useEffect(() => {
    if (isEnabled) {
      requestCoordinates(services).then(setCoordinates, () => setCoordinates(null));
    }
  }, [isEnabled, services]);

  return coordinates;
}
