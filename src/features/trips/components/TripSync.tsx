import { useTripList } from '../api';

/** Keeps upcoming trips stored for offline use, even if the user never opens the Trips tab. */
export function TripSync() {
  useTripList();
  return null;
}
