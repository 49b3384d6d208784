import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useTrip } from '../api';
import { BookingActions } from '../components/BookingActions';
import { DepartureGuideCard } from '../components/DepartureGuideCard';
import { SegmentScreenView } from './SegmentScreen.view';

export function SegmentScreen({
  route,
  navigation,
}: RootScreenProps<'FlightSegment' | 'HotelSegment' | 'CarSegment'>) {
  const [trip, loadState] = useLoadState(useTrip(route.params.tripId));
  const segment = trip?.segments.find(({ id }) => id === route.params.segmentId);
  const booking = trip?.bookings.find(({ id }) => id === segment?.bookingId);
  return (
    <SegmentScreenView
      {...loadState}
      segment={segment}
      booking={booking}
      isMissing={trip !== undefined && segment === undefined}
      airportGuide={segment?.kind === 'flight' && <DepartureGuideCard flight={segment} />}
      footer={trip && booking && <BookingActions trip={trip} booking={booking} />}
      onBack={navigation.goBack}
    />
  );
}
