import type { Hotel } from '@/api/schema';

import { acceptsValue, filterRowOffers, matchesPriceRange, type ResultFilters } from '../resultFilters';
import type { FilterSectionProps } from '../resultKind';
import { getHotelRate, type HotelRow } from './hotelRows';

/** The first category includes hotels with fewer stars or none. */
export const STAR_CATEGORIES = [2, 3, 4, 5];

export type HotelAmenity = Hotel['amenities'][number];

export interface HotelFilters extends ResultFilters {
  starCategories: number[];
  minRating: number | null;
  amenities: HotelAmenity[];
  hasFreeCancellation: boolean;
  hasBreakfast: boolean;
}

export type HotelFilterProps = FilterSectionProps<HotelRow, HotelFilters>;

export const EMPTY_HOTEL_FILTERS: HotelFilters = {
  minPrice: null,
  maxPrice: null,
  starCategories: [],
  minRating: null,
  amenities: [],
  hasFreeCancellation: false,
  hasBreakfast: false,
};

export function getStarCategory(hotel: Hotel): number {
  return Math.max(hotel.stars ?? 0, STAR_CATEGORIES[0]);
}

export function filterHotelRows(rows: HotelRow[], filters: HotelFilters): HotelRow[] {
  const matchingRows = rows.filter(
    ({ hotel }) =>
      acceptsValue(filters.starCategories, getStarCategory(hotel)) &&
      (hotel.rating ?? 0) >= (filters.minRating ?? 0) &&
      filters.amenities.every(amenity => hotel.amenities.includes(amenity)),
  );
  return filterRowOffers(matchingRows, offer => {
    const rate = getHotelRate(offer);
    return (
      (!filters.hasFreeCancellation || rate.freeCancellationUntil !== null) &&
      (!filters.hasBreakfast || rate.hasBreakfast)
    );
  }).filter(row => matchesPriceRange(row.price, filters));
}
