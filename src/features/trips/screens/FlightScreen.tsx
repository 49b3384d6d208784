import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { FlightDetailScreen, hasFlightKey } from '@/features/flight-status';
import type { RootScreenProps } from '@/navigation/routes';

import { useUpcomingSegments } from '../hooks/useLiveSegments';
import { isBookedFlight } from '../segments';

/** Opens a flight by its key. One that the user has booked becomes its segment, with the booking and layovers. */
export function FlightScreen(props: RootScreenProps<'Flight'>) {
  const { route, navigation } = props;
  const isFocused = useIsFocused();
  const { id: segmentId, tripId } =
    useUpcomingSegments().find(
      segment => isBookedFlight(segment) && hasFlightKey(segment, route.params.flightKey),
    ) ?? {};

  useEffect(() => {
    // `replace` acts on the top screen of the stack, whichever screen calls it.
    if (isFocused && tripId && segmentId) {
      navigation.replace('FlightSegment', { tripId, segmentId });
    }
  }, [navigation, isFocused, tripId, segmentId]);

  return segmentId ? null : <FlightDetailScreen {...props} />;
}
