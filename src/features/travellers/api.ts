import { skipToken, useMutation, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { TravellerInput, TravellerSummary } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';
import { useListUpdate } from '@/api/useListUpdate';

function useTravellersKey() {
  return ['travellers', useAccountId()];
}

export function useTravellers() {
  const api = useApi();
  return useQuery({
    queryKey: useTravellersKey(),
    queryFn: ({ signal }) => api.get('/travellers', { signal }),
    enabled: useIsSignedIn(),
  });
}

/** Includes the whole passport number, so the result is dropped when its screen closes. */
export function useTraveller(travellerId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['traveller', useAccountId(), travellerId],
    queryFn: travellerId
      ? ({ signal }) => api.get('/travellers/{travellerId}', { path: { travellerId }, signal })
      : skipToken,
    enabled: useIsSignedIn(),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useCountries() {
  const api = useApi();
  return useQuery({
    queryKey: ['countries'],
    queryFn: ({ signal }) => api.get('/countries', { signal }),
    staleTime: Infinity,
  });
}

export function useSaveTraveller(travellerId?: string) {
  const api = useApi();
  const updateList = useListUpdate<TravellerSummary>(useTravellersKey());
  return useMutation({
    mutationFn: (body: TravellerInput) =>
      travellerId
        ? api.put('/travellers/{travellerId}', { path: { travellerId }, body })
        : api.post('/travellers', { body }),
    onSuccess: saved =>
      updateList(travellers =>
        travellerId
          ? travellers.map(other => (other.id === saved.id ? saved : other))
          : [...travellers, saved],
      ),
  });
}

export function useDeleteTraveller() {
  const api = useApi();
  const updateList = useListUpdate<TravellerSummary>(useTravellersKey());
  return useMutation({
    mutationFn: (travellerId: string) => api.delete('/travellers/{travellerId}', { path: { travellerId } }),
    onSuccess: (_, travellerId) =>
      updateList(travellers => travellers.filter(({ id }) => id !== travellerId)),
  });
}
