/** A Budget Search with more than one origin is a meet-up search, for one adult from each origin. */
import type { DestinationFare, Location, MeetUpFare } from '@/api/schema';
import type { BudgetSearchParams, MeetUpQuery } from '@/features/search';

export const MAX_ORIGIN_COUNT = 4;

export function listOrigins({
  origin,
  otherOrigins = [],
}: Pick<BudgetSearchParams, 'origin' | 'otherOrigins'>): Location[] {
  return [origin, ...otherOrigins];
}

export function isMeetUpSearch(search: BudgetSearchParams): boolean {
  return listOrigins(search).length > 1;
}

export function isMeetUpFare(fare: DestinationFare): fare is MeetUpFare {
  return 'originFares' in fare;
}

/** Returns null for a search from one origin. */
export function buildMeetUpQuery(search: BudgetSearchParams, currency: string): MeetUpQuery | null {
  if (!isMeetUpSearch(search)) {
    return null;
  }
  const { month, nights, maxBudget, party } = search;
  const origins = listOrigins(search).map(origin => origin.code);
  return { origins, month, nights, maxBudget, cabin: party.cabin, currency };
}

/** The party of the search form does not apply to a meet-up. */
export function applyMeetUpParty(search: BudgetSearchParams): BudgetSearchParams {
  return isMeetUpSearch(search)
    ? { ...search, party: { ...search.party, adults: 1, children: 0, infants: 0 }, checkedBags: 0 }
    : search;
}
