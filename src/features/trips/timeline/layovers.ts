/** Pairs connecting flights by the rule of the server's `trips/layovers.py`, whose estimates refer to the pairs. */
import { HOUR_MS } from '@/api/queryClient';
import { countMinutesBetween } from '@/i18n/countdown';

import type { Flight } from '../segments';
import { isSameArea } from './sameArea';

const MAX_LAYOVER_MS = 24 * HOUR_MS;
const TIGHT_CONNECTION_MINUTES = 45;

export interface Layover {
  inbound: Flight;
  outbound: Flight;
  /** Negative when a delayed inbound flight lands after the outbound flight leaves. */
  minuteCount: number;
  isTight: boolean;
}

function haveTravellerInCommon(first: Flight, second: Flight): boolean {
  const isUnknown = first.travellerIndexes.length === 0 || second.travellerIndexes.length === 0;
  return isUnknown || first.travellerIndexes.some(index => second.travellerIndexes.includes(index));
}

function canConnect(inbound: Flight, outbound: Flight): boolean {
  return isSameArea(inbound.endLocation, outbound.startLocation) && haveTravellerInCommon(inbound, outbound);
}

/** Uses the booked destination of `outbound`, which a diversion does not change. */
function isDayTrip(inbound: Flight, outbound: Flight): boolean {
  return isSameArea(outbound.status?.destination ?? outbound.endLocation, inbound.startLocation);
}

/** `flights` are in their scheduled order, which a delay does not change, and none is cancelled. */
export function findLayovers(flights: Flight[]): Layover[] {
  const departureTimes = flights.map(flight => Date.parse(flight.startAt));

  function findOnwardFlight(inbound: Flight, inboundIndex: number): Flight | undefined {
    const latestDepartureTime = Date.parse(inbound.endAt) + MAX_LAYOVER_MS;
    for (let index = inboundIndex + 1; index < flights.length; index += 1) {
      if (departureTimes[index] <= latestDepartureTime && canConnect(inbound, flights[index])) {
        return flights[index];
      }
    }
    return undefined;
  }

  return flights.flatMap((inbound, index) => {
    const outbound = findOnwardFlight(inbound, index);
    if (!outbound || isDayTrip(inbound, outbound)) {
      return [];
    }
    const minuteCount = countMinutesBetween(inbound.endAt, outbound.startAt);
    return [{ inbound, outbound, minuteCount, isTight: minuteCount < TIGHT_CONNECTION_MINUTES }];
  });
}
