import { create } from 'zustand';

import type { SearchCriteria } from './criteria';
import { buildFlightForm, EMPTY_FLIGHT_FORM, type FlightForm } from './flights/flightForm';

export const useSearchFormStore = create<{ flightForm: FlightForm }>(() => ({
  flightForm: EMPTY_FLIGHT_FORM,
}));

export function setFlightForm(flightForm: FlightForm): void {
  useSearchFormStore.setState({ flightForm });
}

export function fillSearchForm(criteria: SearchCriteria): void {
  setFlightForm(buildFlightForm(criteria));
}
