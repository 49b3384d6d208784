import type { SegmentLocation } from '@/api/schema';
import type { Coordinates } from '@/components/map';

const SAME_AREA_RADIUS_KM = 100;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

type AreaLocation = Pick<SegmentLocation, 'city' | 'lat' | 'lon'>;

function hasCoordinates(location: AreaLocation): location is AreaLocation & Coordinates {
  return location.lat !== null && location.lon !== null;
}

/** The haversine formula. */
function computeDistanceKm(first: Coordinates, second: Coordinates): number {
  const haversine =
    Math.sin(((second.lat - first.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(first.lat * RADIANS_PER_DEGREE) *
      Math.cos(second.lat * RADIANS_PER_DEGREE) *
      Math.sin(((second.lon - first.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Compares the cities' names if either location has no coordinates. */
export function isSameArea(first: AreaLocation, second: AreaLocation): boolean {
  return hasCoordinates(first) && hasCoordinates(second)
    ? computeDistanceKm(first, second) <= SAME_AREA_RADIUS_KM
    : first.city !== '' && first.city.toLowerCase() === second.city.toLowerCase();
}
