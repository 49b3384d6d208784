import { countMinutesBetween, DAY_MINUTES } from '@/i18n/countdown';

import type { Flight } from '../segments';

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

/** `flights` are in their scheduled order, which a delay does not change, and none is cancelled. */
export function findLayovers(flights: Flight[]): Layover[] {
  return flights.flatMap((inbound, index) => {
    const outbound = flights
      .slice(index + 1)
      .find(
        flight =>
          flight.startLocation.city === inbound.endLocation.city && haveTravellerInCommon(inbound, flight),
      );
    // The time between the two flights of a day trip is not a layover.
    if (!outbound || outbound.endLocation.city === inbound.startLocation.city) {
      return [];
    }
    const minuteCount = countMinutesBetween(inbound.endAt, outbound.startAt);
    return minuteCount > DAY_MINUTES
      ? []
      : [{ inbound, outbound, minuteCount, isTight: minuteCount < TIGHT_CONNECTION_MINUTES }];
  });
}
