import type { Offer, OfferPage, Search } from '@/api/schema';

/** Every page of one search so far: the lists are concatenated, and the progress is that of the last page. */
export interface SearchResults extends OfferPage {
  search: Search;
}

export function appendPage(
  search: Search,
  previous: SearchResults | undefined,
  page: OfferPage,
): SearchResults {
  if (!previous) {
    return { ...page, search };
  }
  return {
    ...page,
    search,
    offers: [...previous.offers, ...page.offers],
    itineraries: [...previous.itineraries, ...page.itineraries],
    legs: [...previous.legs, ...page.legs],
    airports: [...previous.airports, ...page.airports],
    airlines: [...previous.airlines, ...page.airlines],
    hotels: [...previous.hotels, ...page.hotels],
    cars: [...previous.cars, ...page.cars],
  };
}

export function areResultsStale(results: SearchResults, now: number): boolean {
  return now >= Date.parse(results.search.staleAt);
}

export function listUnansweredProviderNames(results: SearchResults): string[] {
  return results.providers
    .filter(({ state }) => state === 'failed' || state === 'timedOut')
    .map(({ name }) => name);
}

export function getProviderName(results: SearchResults, offer: Offer): string {
  return results.providers.find(({ code }) => code === offer.providerCode)?.name ?? offer.providerCode;
}
