import { computeBearing, interpolateGreatCircle, type Coordinates, type MapPlane } from '@/components/map';

import { getFlightPhase, isStatusStale, type LiveFlight } from './liveFlight';

/** Keeps the plane short of its airport until the landing is reported. */
const MAX_FLOWN_FRACTION = 0.98;

export function getCoordinates({
  lat,
  lon,
}: {
  lat: number | null;
  lon: number | null;
}): Coordinates | undefined {
  return lat === null || lon === null ? undefined : { lat, lon };
}

/**
 * Moves the last reported position towards the destination, at the speed that arrives at the expected time.
 * Undefined unless the flight is under way and has reported a position.
 */
export function estimatePlane(flight: LiveFlight, now: number): MapPlane | undefined {
  const { status } = flight;
  const reportedPosition = status && getCoordinates(status);
  const destination = getCoordinates(flight.endLocation);
  if (!status || !reportedPosition || !destination || getFlightPhase(flight, now) !== 'enRoute') {
    return undefined;
  }
  const reportTime = Date.parse(status.updatedAt);
  const remainingMs = Date.parse(flight.endAt) - reportTime;
  const fraction = remainingMs > 0 ? Math.max(now - reportTime, 0) / remainingMs : 0;
  const position = interpolateGreatCircle(
    reportedPosition,
    destination,
    Math.min(fraction, MAX_FLOWN_FRACTION),
  );
  const reportedHeading = isStatusStale(flight, now) ? null : status.heading;
  return { position, headingDegrees: reportedHeading ?? computeBearing(position, destination) };
}
