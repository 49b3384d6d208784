export type { CarCriteria } from './cars/carForm';
export { LocationPopup } from './components/LocationPopup';
export { buildSearchRequest, describeSearch, getSearchKey, type SearchCriteria } from './criteria';
export { formatBudget } from './flexible/budget';
export { BudgetPopup } from './flexible/BudgetPopup';
export { FareNotices } from './flexible/FareNotices';
export {
  buildFareCalendarParams,
  formatFareBasis,
  formatTripLength,
  listBookableMonths,
  type BudgetSearchParams,
  type FareCalendarParams,
} from './flexible/flexibleSearch';
export { MonthPicker } from './flexible/MonthPicker';
export { useDestinationFares } from './flexible/useDestinationFares';
export { useOpenFare } from './flexible/useOpenFare';
export { formatPartySize, formatRoute } from './flights/describeFlightSearch';
export { countCheckedBags, isSingleRouteSearch, type FlightCriteria } from './flights/flightForm';
export type { HotelCriteria } from './hotels/hotelForm';
export { SearchScreen } from './screens/SearchScreen';
export { clearSearchHistory } from './searchHistoryStore';
export { SEARCH_KIND_ICONS } from './searchKindIcons';
