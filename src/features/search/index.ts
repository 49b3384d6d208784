export type { CarCriteria } from './cars/carForm';
export { LocationPopup } from './components/LocationPopup';
export { SearchOptions } from './components/SearchOptions';
export { SearchSteps, type SearchStep } from './components/SearchSteps';
export { buildSearchRequest, describeSearch, getSearchKey, type SearchCriteria } from './criteria';
export { formatBudget, parseBudget } from './flexible/budget';
export { BudgetPopup } from './flexible/BudgetPopup';
export { FareNotices } from './flexible/FareNotices';
export {
  buildFareCalendarParams,
  buildFareCriteria,
  formatFareBasis,
  formatTripLength,
  getFlexibleDates,
  listBookableMonths,
  type BudgetSearchParams,
  type FareCalendarParams,
  type TravelDates,
} from './flexible/flexibleSearch';
export { MonthPicker } from './flexible/MonthPicker';
export { TravelDatesPopup } from './flexible/TravelDatesPopup';
export { useDestinationFares } from './flexible/useDestinationFares';
export { useMeetUpFares, type MeetUpQuery } from './flexible/useMeetUpFares';
export { useOpenFare } from './flexible/useOpenFare';
export { CheckedBagsPopup } from './flights/CheckedBagsPopup';
export { formatPartySize, formatRoute } from './flights/describeFlightSearch';
export {
  countCheckedBags,
  countPassengers,
  isSingleRouteSearch,
  type FlightCriteria,
} from './flights/flightForm';
export { PartyPopup } from './flights/PartyPopup';
export {
  bindPickers,
  describeFlightLocation,
  describePickedLocation,
  formatPickedDates,
  type FormPickersProps,
} from './formPickers';
export { formatOccupancy } from './hotels/describeHotelSearch';
export type { HotelCriteria, Occupancy } from './hotels/hotelForm';
export { OccupancyPopup } from './hotels/OccupancyPopup';
export { SearchScreen } from './screens/SearchScreen';
export { clearSearchForms } from './searchFormStore';
export { clearSearchHistory } from './searchHistoryStore';
export { SEARCH_KIND_ICONS } from './searchKindIcons';
