import { useEffect } from 'react';

import { navigationRef } from '@/navigation/routes';

import { useInterruptedBookings } from '../api';

/** Returns to a booking that was pending when the app was closed, unless another screen has opened since. */
export function PendingBookingOpener() {
  const bookingId = useInterruptedBookings().data?.at(-1)?.id;
  useEffect(() => {
    if (bookingId && navigationRef.isReady() && navigationRef.getRootState()?.index === 0) {
      navigationRef.navigate('Booking', { bookingId });
    }
  }, [bookingId]);
  return null;
}
