import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FlightSegment, TripBooking, TripDetail } from '@/api/schema';
import { useFlightStatusQuery } from '@/api/useFlightStatus';
import { ScreenFooter } from '@/components/common';
import { applyStatus, FlightDetailScreenView } from '@/features/flight-status';
import { NotificationPermissionBanner } from '@/features/notifications';
import { useLoadState } from '@/hooks/useLoadState';

import { BookingActions } from '../components/BookingActions';
import { BookingDetails } from '../components/BookingDetails';
import { LaterFlightsButton } from '../components/LaterFlightsButton';
import { ShareTripSheet } from '../components/ShareTripSheet';
import { useLiveSegments } from '../hooks/useLiveSegments';
import { needsReplacement } from '../liveSegments';
import { listActiveFlights } from '../segments';
import { LayoverCard } from '../timeline/LayoverCard';
import { findLayovers } from '../timeline/layovers';

interface FlightSegmentScreenProps {
  trip: TripDetail;
  booking: TripBooking;
  segment: FlightSegment;
  /** When the trip was fetched, in epoch milliseconds. */
  tripCachedAt: number;
}

export function FlightSegmentScreen({ trip, booking, segment, tripCachedAt }: FlightSegmentScreenProps) {
  const { t } = useTranslation('flightStatus');
  const navigation = useNavigation();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const statusQuery = useFlightStatusQuery(segment.flightKey);
  const [status, loadState] = useLoadState(statusQuery);
  const flight = useMemo(() => applyStatus(segment, status), [segment, status]);
  const layovers = findLayovers(listActiveFlights(useLiveSegments(trip.segments)));
  const previousLayover = layovers.find(layover => layover.outbound.id === segment.id);
  const nextLayover = layovers.find(layover => layover.inbound.id === segment.id);
  return (
    <>
      <FlightDetailScreenView
        {...loadState}
        cachedAt={loadState.cachedAt || tripCachedAt}
        flight={flight}
        isStatusPending={statusQuery.isPending}
        previousConnection={
          previousLayover && {
            otherFlight: previousLayover.inbound,
            card: <LayoverCard isItemized layover={previousLayover} />,
          }
        }
        nextConnection={
          nextLayover && {
            otherFlight: nextLayover.outbound,
            card: <LayoverCard isItemized layover={nextLayover} />,
          }
        }
        notificationBanner={<NotificationPermissionBanner prompt={t('reminders.prompt')} />}
        bookingDetails={<BookingDetails booking={booking} segment={segment} />}
        bookingActions={<BookingActions trip={trip} booking={booking} />}
        footer={
          needsReplacement(flight, Date.now()) && (
            <ScreenFooter>
              <LaterFlightsButton flightKey={flight.flightKey} />
            </ScreenFooter>
          )
        }
        onOpenGuide={params => navigation.navigate('AirportGuide', params)}
        onShare={() => setIsShareSheetOpen(true)}
        onBack={navigation.goBack}
      />
      <ShareTripSheet trip={trip} isOpen={isShareSheetOpen} onClose={() => setIsShareSheetOpen(false)} />
    </>
  );
}
