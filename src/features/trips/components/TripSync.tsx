import { useQueryClient } from '@tanstack/react-query';

import { useAccountId } from '@/api/session';
import { useTopic, useUserTopic } from '@/api/useTopic';

import { buildTripsKey, useInvalidateTrips, useTripList } from '../api';
import { useTripChecks } from '../checks/useTripChecks';
import { useUpcomingSegments } from '../hooks/useLiveSegments';
import { useTripConnections } from '../hooks/useTripConnections';
import { listLiveFlightKeys } from '../liveSegments';

/** The server derives checks and connection estimates from flight statuses, so a new status outdates both. */
function useDerivedDataSync(): void {
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  useTripChecks();
  useTripConnections();

  function invalidateDerivedData() {
    queryClient.invalidateQueries({ queryKey: buildTripsKey(accountId, 'checks') });
    queryClient.invalidateQueries({ queryKey: buildTripsKey(accountId, 'connections') });
  }

  useTopic('flight', listLiveFlightKeys(useUpcomingSegments(), Date.now()), {
    onEvent: invalidateDerivedData,
    onResync: invalidateDerivedData,
  });
}

/** Keeps upcoming trips current and stored for offline use, even if the user never opens the Trips tab. */
export function TripSync() {
  const invalidateTrips = useInvalidateTrips();
  useTripList();
  useDerivedDataSync();
  useUserTopic({
    onEvent: event => event.type === 'tripsChanged' && invalidateTrips(),
    onResync: invalidateTrips,
  });
  return null;
}
