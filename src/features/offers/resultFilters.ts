/** Filter operations that every product kind shares. */
import type { Offer } from '@/api/schema';

import type { ResultRow } from './resultRows';

/** Each filter is a list of accepted values, a limit or a flag. An empty list, null and false accept everything. */
export interface ResultFilters {
  minPrice: number | null;
  maxPrice: number | null;
}

export function matchesPriceRange(price: number, { minPrice, maxPrice }: ResultFilters): boolean {
  // Compared as displayed: in whole units, rounded up.
  return Math.ceil(price) >= (minPrice ?? 0) && price <= (maxPrice ?? Infinity);
}

export function acceptsValue<Value>(acceptedValues: Value[], value: Value): boolean {
  return acceptedValues.length === 0 || acceptedValues.includes(value);
}

/** Keeps the accepted offers of each row, so that the row advertises the cheapest of those. */
export function filterRowOffers<Row extends ResultRow>(
  rows: Row[],
  acceptsOffer: (offer: Offer) => boolean,
): Row[] {
  const matchingRows: Row[] = [];
  for (const row of rows) {
    if (row.offers.every(acceptsOffer)) {
      matchingRows.push(row);
    } else if (row.offers.some(acceptsOffer)) {
      const offers = row.offers.filter(acceptsOffer);
      matchingRows.push({ ...row, offers, price: Number(offers[0].price) });
    }
  }
  return matchingRows;
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value];
}

export function countActiveFilters({ minPrice, maxPrice, ...otherFilters }: ResultFilters): number {
  const values: unknown[] = [minPrice ?? maxPrice, ...Object.values(otherFilters)];
  return values.filter(value =>
    Array.isArray(value) ? value.flat().length > 0 : value !== null && value !== false,
  ).length;
}

/** Returns the lowest row price for each value that `getValues` yields. */
export function findLowestPrices<Row extends ResultRow, Value>(
  rows: Row[],
  getValues: (row: Row) => Value[],
): Map<Value, number> {
  const lowestPrices = new Map<Value, number>();
  for (const row of rows) {
    for (const value of getValues(row)) {
      lowestPrices.set(value, Math.min(row.price, lowestPrices.get(value) ?? Infinity));
    }
  }
  return lowestPrices;
}
