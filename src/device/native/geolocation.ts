import NativeGeolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { Geolocation, PositionUpdate } from '../geolocation';

const PERMISSION_DENIED_CODE = 1;
const FIRST_POSITION_OPTIONS = { timeout: 5_000, maximumAge: 30_000 };
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 5, interval: 2_000, maximumAge: 30_000 };

function convertResponse({ coords }: GeolocationResponse): PositionUpdate {
  return {
    status: 'available',
    position: { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy },
  };
}

function convertError(error: GeolocationError): PositionUpdate {
  return { status: error.code === PERMISSION_DENIED_CODE ? 'denied' : 'unavailable' };
}

/** Asks for permission, and calls `onAnswer` with the first update if the request produced one. */
function requestAccess(onAnswer: (update?: PositionUpdate) => void): void {
  const handleError = (error: GeolocationError) => onAnswer(convertError(error));
  if (Platform.OS === 'android') {
    // The default provider uses only GPS, which has no signal in a terminal and fails with an approximate location.
    NativeGeolocation.setRNConfiguration({ locationProvider: 'playServices', skipPermissionRequests: true });
    NativeGeolocation.requestAuthorization(() => onAnswer(), handleError);
  } else {
    // On iOS, a watch stays silent if permission was denied earlier, whereas a single request reports it.
    NativeGeolocation.getCurrentPosition(
      response => onAnswer(convertResponse(response)),
      handleError,
      FIRST_POSITION_OPTIONS,
    );
  }
}

export const geolocation: Geolocation = {
  watchPosition(onUpdate) {
    let isStopped = false;
    let watchId: number | undefined;

    requestAccess(update => {
      if (isStopped) {
        return;
      }
      if (update) {
        onUpdate(update);
      }
      if (update?.status !== 'denied') {
        watchId = NativeGeolocation.watchPosition(
          response => onUpdate(convertResponse(response)),
          error => onUpdate(convertError(error)),
          WATCH_OPTIONS,
        );
      }
    });
    return () => {
      isStopped = true;
      if (watchId !== undefined) {
        NativeGeolocation.clearWatch(watchId);
      }
    };
  },
};
