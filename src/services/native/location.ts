import { SECOND_MS } from '@kinlatch/domain/time';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { LocationService, Position } from '../device/device-services';

const ACCURACY = { android: 'high', ios: 'nearestTenMeters' } as const;
/** The library's default of 100 m is twice the smallest geofence radius. */
const DISTANCE_FILTER_M = 10;
const MAX_FIX_AGE_MS = 60 * SECOND_MS;

function toPosition({ coords }: GeoPosition): Position {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
}

function getPosition(): Promise<Position | null> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(toPosition(position)),
      () => resolve(null),
      {
        accuracy: ACCURACY,
        distanceFilter: 0,
        timeout: 15 * SECOND_MS,
        maximumAge: MAX_FIX_AGE_MS,
      },
    ),
  );
}

export const location: LocationService = {
  getPosition,
  watchPosition(onPosition) {
    const watchId = Geolocation.watchPosition(
      position => {
        // The first fix can be a cached one from somewhere else.
        if (Date.now() - position.timestamp < MAX_FIX_AGE_MS) {
          onPosition(toPosition(position));
        }
      },
      // Without a fix, the timed reminder and the manual check-in apply.
      () => {},
      {
        accuracy: ACCURACY,
        distanceFilter: DISTANCE_FILTER_M,
        interval: 10 * SECOND_MS,
        fastestInterval: 5 * SECOND_MS,
        showLocationDialog: false,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
