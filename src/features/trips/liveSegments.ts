import type { TripSummary } from '@/api/schema';
import type { StatusesByKey } from '@/api/useFlightStatus';
import { applyStatus, LIVE_WINDOW_MS, type StatusFields } from '@/features/flight-status';

import { isBookedFlight, listActiveFlights, type Flight, type Segment } from './segments';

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

export type TripDates = Pick<TripSummary, 'startDate' | 'endDate'> & { endAt?: string };

/** Replaces the booked dates of `trip` with those of its live `segments`, if any of them is still booked. */
export function applyLiveDates<Trip extends TripDates>(trip: Trip, segments: Segment[]): Trip {
  const times = segments
    .filter(segment => !segment.isCancelled || isBookedFlight(segment))
    .flatMap(({ startAt, endAt }) => [startAt, endAt]);
  if (times.length === 0) {
    return trip;
  }
  const dates = times.map(time => time.slice(0, 10)).sort();
  const endAt = new Date(Math.max(...times.map(Date.parse))).toISOString();
  return { ...trip, startDate: dates[0], endDate: dates[dates.length - 1], endAt };
}

/** True until a day after the departure of a flight that its airline has cancelled. */
export function needsReplacement(flight: Flight, now: number): boolean {
  return flight.status?.state === 'cancelled' && now < Date.parse(flight.startAt) + LIVE_WINDOW_MS;
}
