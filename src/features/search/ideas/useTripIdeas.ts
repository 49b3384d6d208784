import type { DatedFare, DestinationFare, Location } from '@/api/schema';
import { findDestinationPhoto } from '@/components/map';
import { addToDate, getToday } from '@/i18n/dates';

import { DEFAULT_NIGHTS } from '../flexible/flexibleSearch';
import { useDestinationFares } from '../flexible/useDestinationFares';
import { changeTripType, type FlightForm } from '../flights/flightForm';
import { useSearchHistoryStore } from '../searchHistoryStore';
import { FEATURED_DESTINATIONS } from './featuredDestinations';

const IDEA_COUNT = 5;
// Fares are usually lowest about this long before departure.
const LEAD_DAYS = 50;

export interface TripIdea {
  destination: Location;
  fare?: DatedFare & { origin: Location; currency: string };
}

/** Returns the cheapest destinations that have a photo, then the cheapest of the others. */
function selectIdeaFares(fares: DestinationFare[]): DestinationFare[] {
  const faresWithPhoto = fares.filter(fare => findDestinationPhoto(fare.destination));
  return [...new Set([...faresWithPhoto, ...fares])].slice(0, IDEA_COUNT);
}

/** Returns low fares from the origin of the latest flight search, or else destinations without a price. */
export function useTripIdeas(): TripIdea[] {
  const origin = useSearchHistoryStore(
    state => state.recentSearches.find(criteria => criteria.kind === 'flight')?.legs[0].origin,
  );
  const month = addToDate(getToday(), LEAD_DAYS).slice(0, 7);
  const { data } = useDestinationFares(
    origin ? { origin: origin.code, month, nights: DEFAULT_NIGHTS, cabin: 'economy' } : null,
  );

  if (!origin || !data?.fares.length) {
    return FEATURED_DESTINATIONS.filter(({ city }) => city !== origin?.city).map(destination => ({
      destination,
    }));
  }
  return selectIdeaFares(data.fares).map(({ destination, ...fare }) => ({
    destination,
    fare: { ...fare, origin, currency: data.currency },
  }));
}

export function applyTripIdea(form: FlightForm, { destination, fare }: TripIdea): FlightForm {
  const singleRouteForm = form.tripType === 'multiCity' ? changeTripType(form, 'roundTrip') : form;
  const formWithDestination = { ...singleRouteForm, destination, isAnywhere: false };
  if (!fare) {
    return formWithDestination;
  }
  return {
    ...formWithDestination,
    tripType: 'roundTrip',
    origin: fare.origin,
    dates: { startDate: fare.departureDate, endDate: fare.returnDate },
    flexibleDates: null,
  };
}
