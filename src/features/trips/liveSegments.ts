import type { StatusesByKey } from '@/api/useFlightStatus';
import { applyStatus, LIVE_WINDOW_MS, type StatusFields } from '@/features/flight-status';

import { listActiveFlights, type Flight, type Segment } from './segments';

/** Keeps several open trips within the subscription limit of one socket. */
const MAX_LIVE_FLIGHT_COUNT = 30;

/** Returns the keys of the flights that depart nearest to `now`. */
export function listLiveFlightKeys(segments: Segment[], now: number): string[] {
  const getDistance = (flight: Flight) => Math.abs(Date.parse(flight.startAt) - now);
  return listActiveFlights(segments)
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, MAX_LIVE_FLIGHT_COUNT)
    .map(flight => flight.flightKey);
}

/** Keeps the scheduled order of `segments`, on which layovers depend. */
export function applyStatuses<Item extends Segment>(
  segments: Item[],
  statuses: StatusesByKey,
): (Item & StatusFields)[] {
  return segments.map(segment =>
    segment.kind === 'flight' ? applyStatus(segment as Item & Flight, statuses[segment.flightKey]) : segment,
  );
}

/** True until a day after the departure of a flight that its airline has cancelled. */
export function needsReplacement(flight: Flight, now: number): boolean {
  return flight.status?.state === 'cancelled' && now < Date.parse(flight.startAt) + LIVE_WINDOW_MS;
}
