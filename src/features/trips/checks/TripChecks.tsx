import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Location, MissingHotelCheck, TripDetail } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { useFlightClock } from '@/features/flight-status';
import type { HotelCriteria } from '@/features/search';

import { SEGMENT_ROUTES } from '../segments';
import type { TripCheck } from './describeCheck';
import { TripChecksView } from './TripChecks.view';
import { useDismissCheck, useTripChecks } from './useTripChecks';

const GUESTS_PER_ROOM = 2;

function buildHotelCriteria(
  destination: Location,
  { checkInDate, checkOutDate, guestCount }: MissingHotelCheck,
): HotelCriteria {
  const rooms = Math.ceil(guestCount / GUESTS_PER_ROOM);
  return { kind: 'hotel', destination, checkInDate, checkOutDate, guests: guestCount, rooms };
}

export function TripChecks({ trip }: { trip: TripDetail }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const now = useFlightClock();
  const { data: checkedTrips, refetch } = useTripChecks();
  const dismissal = useDismissCheck(trip.id);
  const pendingKey = dismissal.isPending ? dismissal.variables : undefined;
  const checks = checkedTrips?.find(({ tripId }) => tripId === trip.id)?.checks ?? [];

  // No event announces an edited passport or an approaching deadline.
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) {
        refetch({ cancelRefetch: false });
      }
    }, [isSignedIn, refetch]),
  );

  function openCheck(check: TripCheck) {
    const segment = trip.segments.find(({ id }) => id === check.segmentId);
    if (check.kind === 'passportExpiry') {
      navigation.navigate('TravellerForm', { travellerId: check.travellerId });
    } else if (check.kind === 'missingHotel' && check.destination) {
      navigation.navigate('Results', { criteria: buildHotelCriteria(check.destination, check) });
    } else if (check.kind === 'missingHotel') {
      const segments = [{ startDate: check.checkInDate, endDate: check.checkOutDate }];
      navigation.navigate('BookingForm', { prefill: { kind: 'hotel', segments } });
    } else if (segment) {
      navigation.navigate(SEGMENT_ROUTES[segment.kind], { tripId: trip.id, segmentId: segment.id });
    }
  }

  return (
    <TripChecksView
      checks={checks.filter(check => check.key !== pendingKey && Date.parse(check.expiresAt) > now)}
      onOpen={openCheck}
      onDismiss={check => dismissal.mutate(check.key)}
    />
  );
}
