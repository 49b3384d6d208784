/** Conversions between alerts and the searches that they watch. */
import type { Alert, AlertOption, AlertRequest } from '@/api/schema';
import {
  buildFareCriteria,
  countPassengers,
  isSingleRouteSearch,
  type FlightCriteria,
  type SearchCriteria,
} from '@/features/search';

import { getAlertParty } from './describeAlert';

export function buildPartyFields(party: FlightCriteria['party']) {
  const { children, infants, cabin } = party;
  return { passengers: countPassengers(party), children, infants, cabin };
}

/** Returns null for a search that no alert can watch. */
export function buildWatchRequest(criteria: SearchCriteria): AlertRequest | null {
  if (criteria.kind === 'hotel') {
    return {
      kind: 'hotel',
      destination: criteria.destination.code,
      startDate: criteria.checkInDate,
      endDate: criteria.checkOutDate,
      passengers: criteria.guests,
      rooms: criteria.rooms,
    };
  }
  if (criteria.kind !== 'flight' || !isSingleRouteSearch(criteria)) {
    return null;
  }
  const { origin, destination, date } = criteria.legs[0];
  return {
    kind: 'flight',
    origin: origin.code,
    destination: destination.code,
    startDate: date,
    endDate: criteria.legs[1]?.date ?? null,
    checkedBags: criteria.checkedBags,
    ...buildPartyFields(criteria.party),
  };
}

/** Prefers an active alert to a paused one. */
export function findMatchingAlert(alerts: Alert[], request: AlertRequest): Alert | undefined {
  const fields = Object.keys(request) as (keyof AlertRequest)[];
  const matches = alerts.filter(alert => fields.every(field => alert[field] === request[field]));
  return matches.find(alert => alert.active) ?? matches[0];
}

/** Returns the search behind `option`, by default the cheapest. Null without a destination and dates. */
export function buildSearchCriteria(
  alert: Alert,
  option: AlertOption | undefined = alert.options.at(0),
): SearchCriteria | null {
  const { destination, startDate, endDate } = option ?? { ...alert, destination: alert.destinationLocation };
  if (!destination || !startDate || alert.status === 'ended') {
    return null;
  }
  if (alert.kind === 'hotel' && endDate) {
    return {
      kind: 'hotel',
      destination,
      checkInDate: startDate,
      checkOutDate: endDate,
      guests: alert.passengers,
      rooms: alert.rooms ?? 1,
    };
  }
  return (
    alert.originLocation &&
    buildFareCriteria(
      { origin: alert.originLocation, party: getAlertParty(alert), checkedBags: alert.checkedBags },
      destination,
      { departureDate: startDate, returnDate: endDate },
    )
  );
}
