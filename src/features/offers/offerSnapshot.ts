import type { Offer, OfferSnapshot } from '@/api/schema';

import { getProviderName, type SearchResults } from './searchResults';

export function buildOfferSnapshot(results: SearchResults, offer: Offer): OfferSnapshot {
  const isOfferedItem = ({ id }: { id: string }) => id === offer.itemId;
  const itineraries = results.itineraries.filter(isOfferedItem);
  return {
    offer,
    query: results.search.query,
    locations: results.search.locations,
    providerName: getProviderName(results, offer),
    itineraries,
    legs: itineraries
      .flatMap(({ legIds }) => legIds)
      .flatMap(legId => results.legs.filter(({ id }) => id === legId)),
    airports: results.airports,
    airlines: results.airlines,
    hotels: results.hotels.filter(isOfferedItem),
    cars: results.cars.filter(isOfferedItem),
  };
}
