import { t } from 'i18next';

import { formatDateRange } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import type { SearchDescription } from '../criteria';
import { countCheckedBags, countPassengers, type FlightCriteria, type FlightParty } from './flightForm';

export function formatPartySize(party: FlightParty): string {
  const count = countPassengers(party);
  return t(count === party.adults ? 'search:party.adultCount' : 'search:party.travellerCount', { count });
}

export function describeFlightSearch(criteria: FlightCriteria): SearchDescription {
  const { origin, destination, date } = criteria.legs[0];
  const bagCount = countCheckedBags(criteria);
  return {
    title: t('route', { origin: origin.city, destination: destination.city }),
    subtitle: joinDetails(
      formatDateRange(date, criteria.legs.at(-1)?.date),
      formatPartySize(criteria.party),
      criteria.party.cabin !== 'economy' && t(`search:cabins.${criteria.party.cabin}`),
      bagCount > 0 && t('search:bags.short', { count: bagCount }),
    ),
    startDate: date,
  };
}
