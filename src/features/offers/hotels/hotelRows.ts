import type { Hotel, HotelQuery, HotelRate, Location, Offer } from '@/api/schema';
import { countDaysBetween } from '@/i18n/dates';

import { CHEAPEST_SORT, groupOffers, indexBy, type ResultRow, type ResultSort } from '../resultRows';
import type { SearchResults } from '../searchResults';

const PRIOR_RATING = 7.5;
const PRIOR_REVIEW_COUNT = 20;
/** In the "best" sort: the price ratio that one rating point is worth, and that one kilometre costs. */
const RATING_POINT_FACTOR = 1.7;
const KILOMETRE_FACTOR = 1.06;

export interface HotelRow extends ResultRow {
  hotel: Hotel;
  destination: Location;
  nightCount: number;
}

/** Moves a rating with few reviews towards the prior, so that a small sample does not rank first. */
function estimateRating({ rating, reviewCount }: Hotel): number {
  return (
    ((rating ?? PRIOR_RATING) * reviewCount + PRIOR_RATING * PRIOR_REVIEW_COUNT) /
    (reviewCount + PRIOR_REVIEW_COUNT)
  );
}

export const HOTEL_SORTS: ResultSort<HotelRow>[] = [
  CHEAPEST_SORT,
  {
    id: 'best',
    getScore: ({ price, hotel }) =>
      (price * KILOMETRE_FACTOR ** hotel.distanceKm) / RATING_POINT_FACTOR ** estimateRating(hotel),
  },
  { id: 'topRated', getScore: ({ hotel }) => -(hotel.rating ?? 0) },
];

export function getHotelRate(offer: Offer): HotelRate {
  return offer.payload as HotelRate;
}

export function buildHotelRows(results: SearchResults): HotelRow[] {
  const { destination, checkInDate, checkOutDate } = results.search.query as HotelQuery;
  const nightCount = countDaysBetween(checkInDate, checkOutDate);
  const hotelsById = indexBy(results.hotels, hotel => hotel.id);
  return groupOffers(results.offers).map(({ id, offers, price }) => ({
    id,
    offers,
    price,
    hotel: hotelsById[id],
    destination,
    nightCount,
  }));
}
