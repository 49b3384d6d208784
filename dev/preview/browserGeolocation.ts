import type { Geolocation } from '@/device/geolocation';

export const browserGeolocation: Geolocation = {
  watchPosition(onUpdate) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) =>
        onUpdate({
          status: 'available',
          position: { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy },
        }),
      error => onUpdate({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
