import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useTrip } from '../api';
import { BookingActions } from '../components/BookingActions';
import { FlightSegmentScreen } from './FlightSegmentScreen';
import { SegmentScreenView } from './SegmentScreen.view';

export function SegmentScreen({
  route,
  navigation,
}: RootScreenProps<'FlightSegment' | 'HotelSegment' | 'CarSegment'>) {
  const [trip, loadState] = useLoadState(useTrip(route.params.tripId));
  const segment = trip?.segments.find(({ id }) => id === route.params.segmentId);
  const booking = trip?.bookings.find(({ id }) => id === segment?.bookingId);
  if (trip && booking && segment?.kind === 'flight') {
    return (
      <FlightSegmentScreen
        key={segment.id}
        trip={trip}
        booking={booking}
        segment={segment}
        tripCachedAt={loadState.cachedAt}
      />
    );
  }
  return (
    <SegmentScreenView
      {...loadState}
      segment={segment?.kind === 'flight' ? undefined : segment}
      booking={booking}
      isMissing={trip !== undefined && segment === undefined}
      footer={trip && booking && <BookingActions trip={trip} booking={booking} />}
      onBack={navigation.goBack}
    />
  );
}
