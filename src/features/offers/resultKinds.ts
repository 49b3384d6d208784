import type { SearchCriteria } from '@/features/search';

import { carResultKind } from './cars/carResultKind';
import { flightResultKind } from './flights/flightResultKind';
import { hotelResultKind } from './hotels/hotelResultKind';
import type { ResultFilters } from './resultFilters';
import type { ResultKind } from './resultKind';
import type { ResultRow } from './resultRows';

const RESULT_KINDS: Record<SearchCriteria['kind'], unknown> = {
  flight: flightResultKind,
  hotel: hotelResultKind,
  car: carResultKind,
};

/** Erases the kind's own types. That is safe because screens pass it only the rows and filters that it made. */
export function getResultKind(criteria: SearchCriteria): ResultKind<ResultRow, ResultFilters> {
  return RESULT_KINDS[criteria.kind] as ResultKind<ResultRow, ResultFilters>;
}
