import type { DatedFare } from '@/api/schema';

export type FareLevel = 'low' | 'typical' | 'high';

// In a month of nearly equal fares, no day is worth highlighting.
const MIN_RELATIVE_DIFFERENCE = 0.03;

function getQuantilePrice(fares: DatedFare[], quantile: number): number {
  const prices = fares.map(fare => Number(fare.price)).sort((a, b) => a - b);
  return prices[Math.round((prices.length - 1) * quantile)];
}

/** Low and high are the cheapest and the most expensive quarter of `fares`. */
export function getFareLevel(fare: DatedFare, fares: DatedFare[]): FareLevel {
  const price = Number(fare.price);
  if (Math.abs(price / getQuantilePrice(fares, 0.5) - 1) < MIN_RELATIVE_DIFFERENCE) {
    return 'typical';
  }
  if (price <= getQuantilePrice(fares, 0.25)) {
    return 'low';
  }
  return price >= getQuantilePrice(fares, 0.75) ? 'high' : 'typical';
}

export function findCheapestFare(fares: DatedFare[]): DatedFare | undefined {
  const lowestPrice = getQuantilePrice(fares, 0);
  return fares.find(fare => Number(fare.price) === lowestPrice);
}

/**
 * Returns what the cheapest day saves against `searchedDate` if that has a fare, and else against the median.
 * It subtracts the rounded prices that the calendar shows.
 */
export function computeSaving(
  fares: DatedFare[],
  searchedDate?: string,
): { amount: number; comparedDate?: string } {
  const searchedFare = fares.find(fare => fare.departureDate === searchedDate);
  const comparedPrice = searchedFare ? Number(searchedFare.price) : getQuantilePrice(fares, 0.5);
  return {
    amount: Math.ceil(comparedPrice) - Math.ceil(getQuantilePrice(fares, 0)),
    comparedDate: searchedFare?.departureDate,
  };
}
