import { t } from 'i18next';

import { formatDateRange } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import type { SearchDescription } from '../criteria';
import { countCheckedBags, countPassengers, type FlightCriteria, type FlightParty } from './flightForm';

const MAX_NAMED_STOP_COUNT = 3;

export function formatPartySize(party: FlightParty): string {
  const count = countPassengers(party);
  return t(count === party.adults ? 'search:party.adultCount' : 'search:party.travellerCount', { count });
}

/** Takes the origin and the destination city of each leg: "Boston to Lisbon, Rome". */
export function formatRoute([origin, ...laterCities]: string[]): string {
  const visitedCities = [...new Set(laterCities)];
  const stops = visitedCities.length > 1 ? visitedCities.filter(city => city !== origin) : visitedCities;
  const namedStops = stops.length > MAX_NAMED_STOP_COUNT ? stops.slice(0, MAX_NAMED_STOP_COUNT - 1) : stops;
  const route = t('route', { origin, destination: namedStops.join(', ') });
  const count = stops.length - namedStops.length;
  return count > 0 ? t('search:multiCity.moreStops', { route, count }) : route;
}

export function describeFlightSearch(criteria: FlightCriteria): SearchDescription {
  const { date } = criteria.legs[0];
  const bagCount = countCheckedBags(criteria);
  return {
    title: formatRoute(criteria.legs.flatMap(leg => [leg.origin.city, leg.destination.city])),
    subtitle: joinDetails(
      formatDateRange(date, criteria.legs.at(-1)?.date),
      criteria.tripType === 'multiCity' && t('flights:count', { count: criteria.legs.length }),
      formatPartySize(criteria.party),
      criteria.party.cabin !== 'economy' && t(`search:cabins.${criteria.party.cabin}`),
      bagCount > 0 && t('search:bags.short', { count: bagCount }),
      criteria.includeNearbyAirports && t('search:nearby.summary'),
    ),
    startDate: date,
  };
}
