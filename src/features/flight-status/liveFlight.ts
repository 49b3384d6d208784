/** A flight's schedule combined with its status. */
import { HOUR_MS, MINUTE_MS } from '@/api/queryClient';
import type {
  FlightMatch,
  FlightStatus,
  GateTimes,
  Location,
  SegmentLocation,
  SharedFlightSegment,
} from '@/api/schema';

/** From this long before departure, the server polls every 5 minutes. */
export const LIVE_WINDOW_MS = 24 * HOUR_MS;
const MAX_STATUS_AGE_MS = 20 * MINUTE_MS;
const PHASES = ['upcoming', 'enRoute', 'arrived'] as const;

export type FlightPhase = (typeof PHASES)[number] | 'cancelled';

/** What `applyStatus` adds to a flight. */
export interface StatusFields {
  status?: FlightStatus;
  /** The booked or previously published departure, if the airline has changed the schedule. */
  rescheduledFrom?: string;
}

export type LiveFlight = StatusFields &
  Omit<SharedFlightSegment, 'id' | 'kind' | 'tzStart' | 'tzEnd' | 'travellerIndexes'>;

function getExpectedTime({ actualAt, estimatedAt, scheduledAt }: GateTimes): string {
  return actualAt ?? estimatedAt ?? scheduledAt;
}

function isSameMinute(first: string, second: string): boolean {
  return Math.floor(Date.parse(first) / MINUTE_MS) === Math.floor(Date.parse(second) / MINUTE_MS);
}

export function isOffSchedule(times: GateTimes): boolean {
  return !isSameMinute(times.scheduledAt, getExpectedTime(times));
}

function convertLocation({ code, name, city, countryCode, lat, lon, tz }: Location): SegmentLocation {
  return { code, name, city, countryCode, lat, lon, tz, address: null };
}

/** Replaces the times, terminals and destination of `flight` with the current ones. */
export function applyStatus<Flight extends LiveFlight>(
  flight: Flight,
  status?: FlightStatus | null,
): Flight & StatusFields {
  // A flight key names only the origin, so the status of a typed-in flight can be for another route.
  if (!status || flight.isCancelled || status.destination.code !== flight.endLocation.code) {
    return flight;
  }
  return {
    ...flight,
    status,
    rescheduledFrom: isSameMinute(flight.startAt, status.departure.scheduledAt) ? undefined : flight.startAt,
    isCancelled: status.state === 'cancelled',
    startAt: getExpectedTime(status.departure),
    endAt: getExpectedTime(status.arrival),
    endLocation: status.divertedTo ? convertLocation(status.divertedTo) : flight.endLocation,
    departureTerminal: status.depTerminal ?? flight.departureTerminal,
    arrivalTerminal: status.arrTerminal ?? (status.divertedTo ? null : flight.arrivalTerminal),
    aircraft: status.aircraft ?? flight.aircraft,
    ...(status.carrier !== flight.carrier && {
      operatingCarrier: status.carrier,
      operatingNumber: status.number,
    }),
  };
}

/** Builds a flight that is in no trip, under the number that `flightKey` names. */
export function buildLiveFlight({ flightKey, status }: FlightMatch): LiveFlight {
  const { carrier, number } =
    status.codeshares.find(codeshare => flightKey.startsWith(`${codeshare.carrier}${codeshare.number}-`)) ??
    status;
  const schedule: LiveFlight = {
    flightKey,
    carrier,
    number,
    airline: status.airline,
    aircraft: null,
    operatingCarrier: null,
    operatingNumber: null,
    isCancelled: false,
    startAt: status.previous.scheduledDepartureAt ?? status.departure.scheduledAt,
    endAt: status.arrival.scheduledAt,
    startLocation: convertLocation(status.origin),
    endLocation: convertLocation(status.destination),
    departureTerminal: null,
    arrivalTerminal: null,
  };
  return applyStatus(schedule, status);
}

/** True if `flightKey` names `flight` under any of its numbers. */
export function hasFlightKey(flight: Pick<LiveFlight, 'flightKey' | 'status'>, flightKey: string): boolean {
  return [flight.flightKey, ...(flight.status?.flightKeys ?? [])].includes(flightKey);
}

export function getReportedPhase({ state, arrival }: FlightStatus): (typeof PHASES)[number] {
  if (state === 'landed' || arrival.actualAt) {
    return 'arrived';
  }
  return state === 'departed' || state === 'airborne' || state === 'diverted' ? 'enRoute' : 'upcoming';
}

/** True if updates are due every few minutes and have stopped, as they do in airplane mode. */
export function isStatusStale({ status, startAt, isCancelled }: LiveFlight, now: number): boolean {
  return (
    status !== undefined &&
    !isCancelled &&
    getReportedPhase(status) !== 'arrived' &&
    now - Math.max(Date.parse(status.updatedAt), Date.parse(startAt) - LIVE_WINDOW_MS) > MAX_STATUS_AGE_MS
  );
}

/** A current status decides the phase. Without one, the clock moves the flight on. */
export function getFlightPhase(flight: LiveFlight, now: number): FlightPhase {
  if (flight.isCancelled) {
    return 'cancelled';
  }
  const reportedIndex = flight.status ? PHASES.indexOf(getReportedPhase(flight.status)) : 0;
  if (flight.status && !isStatusStale(flight, now)) {
    return PHASES[reportedIndex];
  }
  const clockIndex = [flight.startAt, flight.endAt].filter(time => Date.parse(time) <= now).length;
  return PHASES[Math.max(reportedIndex, clockIndex)];
}

/** True in the 24 hours before departure. A current security wait says nothing about another day. */
export function isDepartingSoon(flight: LiveFlight, now: number): boolean {
  return getFlightPhase(flight, now) === 'upcoming' && Date.parse(flight.startAt) - now <= LIVE_WINDOW_MS;
}

export function computeProgressPercent(flight: LiveFlight, now: number): number {
  const phase = getFlightPhase(flight, now);
  if (phase !== 'enRoute') {
    return phase === 'arrived' ? 100 : 0;
  }
  const startTime = Date.parse(flight.startAt);
  const fraction = (now - startTime) / Math.max(Date.parse(flight.endAt) - startTime, 1);
  return Math.min(Math.max(Math.round(fraction * 100), 0), 99);
}

/** Lists the flights that are not over, earliest first, and then the others, latest first. */
export function sortByRelevance<Flight extends LiveFlight>(flights: Flight[], now: number): Flight[] {
  const sortedFlights = [...flights].sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
  return [
    ...sortedFlights.filter(flight => !isFlightOver(flight, now)),
    ...sortedFlights.filter(flight => isFlightOver(flight, now)).reverse(),
  ];
}

/** The baggage belt keeps a flight relevant for an hour after it lands. */
export function isFlightOver(flight: LiveFlight, now: number): boolean {
  return Date.parse(flight.endAt) + HOUR_MS < now;
}
