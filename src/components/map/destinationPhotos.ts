import type { ImageRequireSource } from 'react-native';

import type { Coordinates } from './geometry';

export interface Destination extends Coordinates {
  city: string;
}

// Covers a city's airports and excludes its namesakes.
const MAX_DISTANCE_DEGREES = 1;

const PHOTOS: Record<string, (Coordinates & { source: ImageRequireSource }) | undefined> = {
  Barcelona: { lat: 41.4, lon: 2.2, source: require('@/assets/destinations/barcelona.jpg') },
  Berlin: { lat: 52.5, lon: 13.4, source: require('@/assets/destinations/berlin.jpg') },
  Boston: { lat: 42.4, lon: -71.1, source: require('@/assets/destinations/boston.jpg') },
  Cairo: { lat: 30, lon: 31.2, source: require('@/assets/destinations/cairo.jpg') },
  Jaipur: { lat: 26.9, lon: 75.8, source: require('@/assets/destinations/jaipur.jpg') },
  Mumbai: { lat: 19.1, lon: 72.9, source: require('@/assets/destinations/mumbai.jpg') },
  'New York': { lat: 40.7, lon: -74, source: require('@/assets/destinations/new_york.jpg') },
  Paris: { lat: 48.9, lon: 2.4, source: require('@/assets/destinations/paris.jpg') },
  Rome: { lat: 41.9, lon: 12.5, source: require('@/assets/destinations/rome.jpg') },
  Singapore: { lat: 1.3, lon: 103.8, source: require('@/assets/destinations/singapore.jpg') },
  Washington: { lat: 38.9, lon: -77, source: require('@/assets/destinations/washington.jpg') },
};

export function findDestinationPhoto({ city, lat, lon }: Destination): ImageRequireSource | undefined {
  const photo = PHOTOS[city];
  return photo && Math.hypot(photo.lat - lat, photo.lon - lon) <= MAX_DISTANCE_DEGREES
    ? photo.source
    : undefined;
}
