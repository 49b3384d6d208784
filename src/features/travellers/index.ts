export { useTravellers } from './api';
export { PassportRow, TravellerRow } from './components/TravellerRows';
export { TravellerFormScreen } from './screens/TravellerFormScreen';
export { TravellersScreen } from './screens/TravellersScreen';
