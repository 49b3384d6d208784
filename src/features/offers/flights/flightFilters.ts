import { acceptsValue, matchesPriceRange, type ResultFilters } from '../resultFilters';
import type { FilterSectionProps } from '../resultKind';
import type { DepartureWindow, FlightAmenity, FlightRow } from './flightRows';

/** The last category includes every higher stop count. */
export const STOP_CATEGORIES = [0, 1, 2];

export interface FlightFilters extends ResultFilters {
  stopCategories: number[];
  airlineCodes: string[];
  /** Indexed by leg. */
  departureWindows: DepartureWindow[][];
  amenities: FlightAmenity[];
  maxLegMinutes: number | null;
  hidesSelfTransfers: boolean;
  /** An ISO date-time that the first departure must follow. */
  departsAfter: string | null;
}

export type FlightFilterProps = FilterSectionProps<FlightRow, FlightFilters>;

export const EMPTY_FLIGHT_FILTERS: FlightFilters = {
  minPrice: null,
  maxPrice: null,
  stopCategories: [],
  airlineCodes: [],
  departureWindows: [],
  amenities: [],
  maxLegMinutes: null,
  hidesSelfTransfers: false,
  departsAfter: null,
};

export function getStopCategory(row: FlightRow): number {
  return Math.min(row.stopCount, STOP_CATEGORIES.length - 1);
}

export function filterFlightRows(rows: FlightRow[], filters: FlightFilters): FlightRow[] {
  return rows.filter(
    row =>
      matchesPriceRange(row.price, filters) &&
      row.longestLegMinutes <= (filters.maxLegMinutes ?? Infinity) &&
      !(filters.hidesSelfTransfers && row.hasSelfTransfer) &&
      (filters.departsAfter === null ||
        Date.parse(row.legs[0].flights[0].departureAt) > Date.parse(filters.departsAfter)) &&
      acceptsValue(filters.stopCategories, getStopCategory(row)) &&
      row.airlines.every(airline => acceptsValue(filters.airlineCodes, airline.code)) &&
      row.legs.every(
        (leg, index) =>
          acceptsValue(filters.departureWindows[index] ?? [], leg.departureWindow) &&
          filters.amenities.every(amenity => leg.amenities.includes(amenity)),
      ),
  );
}
