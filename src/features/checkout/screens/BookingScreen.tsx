import { useEffect, useEffectEvent } from 'react';

import { useUserTopic } from '@/api/useTopic';
import { useInvalidateTrips } from '@/features/trips';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useBooking } from '../api';
import { NotificationPrompt } from '../components/NotificationPrompt';
import { useOpenCurrentResults } from '../hooks/useOpenCurrentResults';
import { BookingScreenView } from './BookingScreen.view';

export function BookingScreen({ route, navigation }: RootScreenProps<'Booking'>) {
  const { bookingId, travellerIds } = route.params;
  const query = useBooking(bookingId);
  const [booking, loadState] = useLoadState(query);
  const openCurrentResults = useOpenCurrentResults();
  useUserTopic({ onEvent: () => query.refetch(), onResync: query.refetch });

  const tripId = booking?.tripId;
  const invalidateTrips = useEffectEvent(useInvalidateTrips());
  useEffect(() => {
    if (tripId) {
      invalidateTrips();
    }
  }, [tripId]);

  function reopenCheckout(quoteId: string, isChoosingCard: boolean) {
    navigation.replace('Checkout', { source: { quoteId }, travellerIds, isChoosingCard });
  }

  function openTrip(id: string) {
    navigation.popTo('Tabs', { screen: 'Trips' });
    navigation.navigate('TripDetail', { tripId: id });
  }

  return (
    <BookingScreenView
      {...loadState}
      booking={booking}
      notificationPrompt={<NotificationPrompt />}
      onOpenTrip={openTrip}
      onRetry={({ quoteId }) => reopenCheckout(quoteId, false)}
      onChangeCard={({ quoteId }) => reopenCheckout(quoteId, true)}
      onSearchAgain={({ snapshot }) => openCurrentResults(snapshot)}
      onRebook={() =>
        navigation.push('Checkout', {
          source: { priceDropBookingId: bookingId },
          fallbackSnapshot: booking?.snapshot,
        })
      }
      onSignIn={() => navigation.navigate('SignIn')}
      onBack={navigation.goBack}
    />
  );
}
