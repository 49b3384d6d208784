import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { ConnectionEstimate } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';
import { useClockValue } from '@/hooks/useClockValue';

import { buildTripsKey } from '../api';
import type { Layover } from '../timeline/layovers';

/** The connections of all upcoming trips, or offline the last known ones. */
export function useTripConnections() {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery({
    queryKey: buildTripsKey(accountId, 'connections'),
    enabled: useIsSignedIn() && accountId !== null,
    queryFn: ({ signal }) => api.get('/connections', { signal }),
  });
}

/** Undefined for a layover that is over, or that belongs to another user's shared trip. */
export function useLayoverEstimate({ inbound, outbound }: Layover): ConnectionEstimate | undefined {
  const isOver = useClockValue(
    now => now > Math.max(Date.parse(inbound.endAt), Date.parse(outbound.startAt)),
  );
  const connection = useTripConnections().data?.find(
    ({ inboundSegmentId, outboundSegmentId }) =>
      inboundSegmentId === inbound.id && outboundSegmentId === outbound.id,
  );
  return isOver ? undefined : connection?.estimate;
}
