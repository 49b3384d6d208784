import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { hasErrorCode } from '@/api/errors';
import type { BookingRequest, QuoteRequest } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';

const PENDING_POLL_INTERVAL_MS = 1500;

export function isOfferGoneError(error: unknown): boolean {
  return hasErrorCode(error, 'offer_expired', 'offer_sold_out');
}

/** The quote with which a checkout opens. `screenKey` keeps two checkouts from sharing one. */
export function useOpeningQuote(source: QuoteRequest, screenKey: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['quote', useAccountId(), screenKey, source],
    queryFn: ({ signal }) => api.post('/bookings/quote', { body: source, signal }),
    enabled: useIsSignedIn(),
    staleTime: 'static',
    gcTime: 0,
  });
}

function buildBookingKey(accountId: string | null, bookingId: string) {
  return ['booking', accountId, bookingId];
}

export function useBooking(bookingId: string) {
  const api = useApi();
  return useQuery({
    queryKey: buildBookingKey(useAccountId(), bookingId),
    queryFn: ({ signal }) => api.get('/bookings/{bookingId}', { path: { bookingId }, signal }),
    enabled: useIsSignedIn(),
    staleTime: 0,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

/** The bookings that were pending when the app started. */
export function useInterruptedBookings() {
  const api = useApi();
  return useQuery({
    queryKey: ['interruptedBookings', useAccountId()],
    queryFn: ({ signal }) => api.get('/bookings/pending', { signal }),
    enabled: useIsSignedIn(),
    staleTime: 'static',
  });
}

/** Every call of the returned function sends `idempotencyKey`, so together they make at most one booking. */
export function useSubmitBooking(idempotencyKey: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  return async (body: BookingRequest) => {
    const booking = await api.post('/bookings', { body, header: { 'Idempotency-Key': idempotencyKey } });
    queryClient.setQueryData(buildBookingKey(accountId, booking.id), booking);
    return booking;
  };
}
