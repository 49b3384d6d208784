import { useEffect, useEffectEvent } from 'react';

import { useIsOffline } from '@/api/connectivity';
import type { InAppBooking } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { useUserTopic } from '@/api/useTopic';
import { useInvalidateTrips } from '@/features/trips';
import type { RootScreenProps } from '@/navigation/routes';

import { useBooking } from '../api';
import { NotificationPrompt } from '../components/NotificationPrompt';
import { useOpenCurrentResults } from '../hooks/useOpenCurrentResults';
import { BookingScreenView } from './BookingScreen.view';

export function BookingScreen({ route, navigation }: RootScreenProps<'Booking'>) {
  const { bookingId, travellerIds } = route.params;
  const query = useBooking(bookingId);
  const openCurrentResults = useOpenCurrentResults();
  const refresh = () => query.refetch();
  useUserTopic({ onEvent: refresh, onResync: refresh });

  const tripId = query.data?.tripId;
  const invalidateTrips = useEffectEvent(useInvalidateTrips());
  useEffect(() => {
    if (tripId) {
      invalidateTrips();
    }
  }, [tripId]);

  function reopenCheckout({ quoteId }: InAppBooking, isChoosingCard: boolean) {
    navigation.replace('Checkout', { source: { quoteId }, travellerIds, isChoosingCard });
  }

  function openTrip(id: string) {
    navigation.popTo('Tabs', { screen: 'Trips' });
    navigation.navigate('TripDetail', { tripId: id });
  }

  return (
    <BookingScreenView
      booking={query.data}
      error={query.error}
      isSignedIn={useIsSignedIn()}
      isOffline={useIsOffline()}
      cachedAt={query.dataUpdatedAt}
      notificationPrompt={<NotificationPrompt />}
      onOpenTrip={openTrip}
      onRetry={booking => reopenCheckout(booking, false)}
      onChangeCard={booking => reopenCheckout(booking, true)}
      onSearchAgain={booking => openCurrentResults(booking.snapshot)}
      onRebook={() =>
        navigation.push('Checkout', {
          source: { priceDropBookingId: bookingId },
          fallbackSnapshot: query.data?.snapshot,
        })
      }
      onSignIn={() => navigation.navigate('SignIn')}
      onRefresh={refresh}
      onBack={navigation.goBack}
    />
  );
}
