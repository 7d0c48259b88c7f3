import type { Point } from '@drug-test-ordering/contract';
import Geolocation from '@react-native-community/geolocation';

type DeviceLocation =
  | { status: 'found'; point: Point }
  | { status: 'denied' }
  | { status: 'unavailable' };

/** Asks for permission when it has not been decided yet. */
export const locateDevice = (): Promise<DeviceLocation> =>
  new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          point: { lat: coords.latitude, lng: coords.longitude },
        }),
      error =>
        resolve({
          status:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      // A rough fix serves a 50-mile search, and comes quickly indoors too.
      { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 },
    );
  });
