import type { Car, CarQuery, CarRate, Offer } from '@/api/schema';
import { countStartedDays } from '@/i18n/dates';

import { CHEAPEST_SORT, groupOffers, indexBy, type ResultRow, type ResultSort } from '../resultRows';
import type { SearchResults } from '../searchResults';

const DEFAULT_RATING = 7;
/** In the "best" sort: the price ratio that one rating point, and each convenience, is worth. */
const RATING_POINT_FACTOR = 1.2;
const CONVENIENCE_FACTOR = 1.1;

export interface CarRow extends ResultRow {
  car: Car;
  dayCount: number;
}

export function getCarRate(offer: Offer): CarRate {
  return offer.payload as CarRate;
}

function countConveniences({ car, offers }: CarRow): number {
  const rate = getCarRate(offers[0]);
  return (
    Number(car.pickup.access !== 'shuttle') +
    Number(rate.includedKm === null) +
    Number(rate.freeCancellationUntil !== null) +
    Number(rate.hasDamageWaiver)
  );
}

export const CAR_SORTS: ResultSort<CarRow>[] = [
  CHEAPEST_SORT,
  {
    id: 'best',
    getScore: row =>
      row.price /
      RATING_POINT_FACTOR ** (row.car.rating ?? DEFAULT_RATING) /
      CONVENIENCE_FACTOR ** countConveniences(row),
  },
  { id: 'topRated', getScore: ({ car }) => -(car.rating ?? 0) },
];

/** Suppliers charge for each started day. */
export function countRentalDays({ pickupAt, dropOffAt }: Pick<CarQuery, 'pickupAt' | 'dropOffAt'>): number {
  return countStartedDays(pickupAt, dropOffAt);
}

export function buildCarRows(results: SearchResults): CarRow[] {
  const dayCount = countRentalDays(results.search.query as CarQuery);
  const carsById = indexBy(results.cars, car => car.id);
  return groupOffers(results.offers).map(({ id, offers, price }) => ({
    id,
    offers,
    price,
    car: carsById[id],
    dayCount,
  }));
}
