export type { CarCriteria } from './cars/carForm';
export { LocationPopup } from './components/LocationPopup';
export { buildSearchRequest, describeSearch, getSearchKey, type SearchCriteria } from './criteria';
export { formatPartySize } from './flights/describeFlightSearch';
export { countCheckedBags, type FlightCriteria } from './flights/flightForm';
export type { HotelCriteria } from './hotels/hotelForm';
export { SearchScreen } from './screens/SearchScreen';
export { clearSearchHistory } from './searchHistoryStore';
export { SEARCH_KIND_ICONS } from './searchKindIcons';
