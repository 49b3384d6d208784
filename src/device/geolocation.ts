export interface DevicePosition {
  lat: number;
  lon: number;
  accuracyMeters: number;
}

export type PositionUpdate =
  { status: 'available'; position: DevicePosition } | { status: 'denied' | 'unavailable' };

export interface Geolocation {
  /** Asks for permission if necessary. Returns the function that stops the updates. */
  watchPosition(onUpdate: (update: PositionUpdate) => void): () => void;
}
