export { buildSearchRequest, describeSearch, getSearchKey, type SearchCriteria } from './criteria';
export { formatPartySize } from './flights/describeFlightSearch';
export { countCheckedBags, type FlightCriteria } from './flights/flightForm';
export { SearchScreen } from './screens/SearchScreen';
export { clearSearchHistory } from './searchHistoryStore';
