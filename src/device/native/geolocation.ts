import NativeGeolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type { Geolocation, PositionUpdate } from '../geolocation';

const PERMISSION_DENIED_CODE = 1;
const FIRST_POSITION_OPTIONS = { timeout: 5_000, maximumAge: 30_000 };
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 5 };

function convertResponse({ coords }: GeolocationResponse): PositionUpdate {
  return {
    status: 'available',
    position: { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy },
  };
}

function convertError(error: GeolocationError): PositionUpdate {
  return { status: error.code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' };
}

export const geolocation: Geolocation = {
  watchPosition(onUpdate) {
    let isStopped = false;
    let watchId: number | undefined;

    function handleFirstUpdate(update: PositionUpdate) {
      if (isStopped) {
        return;
      }
      onUpdate(update);
      if (update.status !== 'denied') {
        watchId = NativeGeolocation.watchPosition(
          response => onUpdate(convertResponse(response)),
          error => onUpdate(convertError(error)),
          WATCH_OPTIONS,
        );
      }
    }

    // On iOS, a watch stays silent if permission was denied earlier, whereas a single request reports it.
    NativeGeolocation.getCurrentPosition(
      response => handleFirstUpdate(convertResponse(response)),
      error => handleFirstUpdate(convertError(error)),
      FIRST_POSITION_OPTIONS,
    );
    return () => {
      isStopped = true;
      if (watchId !== undefined) {
        NativeGeolocation.clearWatch(watchId);
      }
    };
  },
};
