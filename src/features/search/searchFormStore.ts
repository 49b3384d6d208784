import { create } from 'zustand';

import { buildCarForm } from './cars/carForm';
import type { SearchCriteria } from './criteria';
import { buildFlightForm, type FlightForm } from './flights/flightForm';
import { buildHotelForm } from './hotels/hotelForm';
import { EMPTY_SEARCH_FORMS, type SearchForms } from './searchForms';

export const useSearchFormStore = create<SearchForms>(() => EMPTY_SEARCH_FORMS);

export function updateSearchForms(changes: Partial<SearchForms>): void {
  useSearchFormStore.setState(changes);
}

export function clearSearchForms(): void {
  updateSearchForms(EMPTY_SEARCH_FORMS);
}

export function setFlightForm(flightForm: FlightForm): void {
  updateSearchForms({ kind: 'flight', flightForm });
}

export function fillSearchForm(criteria: SearchCriteria): void {
  switch (criteria.kind) {
    case 'flight':
      return setFlightForm(buildFlightForm(criteria));
    case 'hotel':
      return updateSearchForms({ kind: 'hotel', hotelForm: buildHotelForm(criteria) });
    case 'car':
      return updateSearchForms({ kind: 'car', carForm: buildCarForm(criteria) });
  }
}
