import type { Car } from '@/api/schema';

import { acceptsValue, filterRowOffers, matchesPriceRange, type ResultFilters } from '../resultFilters';
import type { FilterSectionProps } from '../resultKind';
import { getCarRate, type CarRow } from './carRows';

export interface CarFilters extends ResultFilters {
  carClasses: Car['carClass'][];
  transmissions: Car['transmission'][];
  minSeats: number | null;
  supplierIds: string[];
  hasFreeCancellation: boolean;
  hasUnlimitedMileage: boolean;
}

export type CarFilterProps = FilterSectionProps<CarRow, CarFilters>;

export const EMPTY_CAR_FILTERS: CarFilters = {
  minPrice: null,
  maxPrice: null,
  carClasses: [],
  transmissions: [],
  minSeats: null,
  supplierIds: [],
  hasFreeCancellation: false,
  hasUnlimitedMileage: false,
};

export function filterCarRows(rows: CarRow[], filters: CarFilters): CarRow[] {
  const matchingRows = rows.filter(
    ({ car }) =>
      acceptsValue(filters.carClasses, car.carClass) &&
      acceptsValue(filters.transmissions, car.transmission) &&
      acceptsValue(filters.supplierIds, car.supplierId) &&
      car.seats >= (filters.minSeats ?? 0),
  );
  return filterRowOffers(matchingRows, offer => {
    const rate = getCarRate(offer);
    return (
      (!filters.hasFreeCancellation || rate.freeCancellationUntil !== null) &&
      (!filters.hasUnlimitedMileage || rate.includedKm === null)
    );
  }).filter(row => matchesPriceRange(row.price, filters));
}
