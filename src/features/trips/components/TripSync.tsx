import { useUserTopic } from '@/api/useTopic';

import { useInvalidateTrips, useTripList } from '../api';

/** Keeps upcoming trips current and stored for offline use, even if the user never opens the Trips tab. */
export function TripSync() {
  const invalidateTrips = useInvalidateTrips();
  useTripList();
  useUserTopic({
    onEvent: event => event.type === 'tripsChanged' && invalidateTrips(),
    onResync: invalidateTrips,
  });
  return null;
}
