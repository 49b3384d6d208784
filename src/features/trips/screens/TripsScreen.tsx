import { useState } from 'react';

import { useLoadState } from '@/hooks/useLoadState';
import type { TabScreenProps } from '@/navigation/routes';

import { useTrip, useTripList } from '../api';
import { AddBookingSheet } from '../components/AddBookingSheet';
import { MergeSuggestionCard } from '../components/MergeSuggestionCard';
import { useCurrentHour, useLiveSummaries, useLiveTrip } from '../hooks/useLiveSegments';
import { SEGMENT_ROUTES, type SegmentKind } from '../segments';
import { isCancelledTrip, splitTrips } from '../tripSummary';
import { TripsScreenView, type TripPeriod } from './TripsScreen.view';

export function TripsScreen({ navigation }: TabScreenProps<'Trips'>) {
  const [list, loadState] = useLoadState(useTripList());
  const [period, setPeriod] = useState<TripPeriod>('upcoming');
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const now = useCurrentHour();
  const summaries = useLiveSummaries(list?.trips);
  const trips = summaries && splitTrips(summaries, now);
  const nextTripId = trips?.upcoming.find(trip => !isCancelledTrip(trip))?.id;
  const nextTripSegments = useLiveTrip(useTrip(nextTripId).data)?.segments;

  function openForm(kind: SegmentKind) {
    setIsAddMenuOpen(false);
    navigation.navigate('BookingForm', { prefill: { kind } });
  }

  return (
    <>
      <TripsScreenView
        {...loadState}
        trips={trips}
        period={period}
        nextTripId={nextTripId}
        nextTripSegments={nextTripSegments}
        notices={list?.mergeSuggestions.map(suggestion => (
          <MergeSuggestionCard key={suggestion.tripId} suggestion={suggestion} trips={list.trips} />
        ))}
        onPeriodChange={setPeriod}
        onOpenTrip={tripId => navigation.navigate('TripDetail', { tripId })}
        onOpenSegment={(tripId, { id, kind }) =>
          navigation.navigate(SEGMENT_ROUTES[kind], { tripId, segmentId: id })
        }
        onAddBooking={() => setIsAddMenuOpen(true)}
        onSignIn={() => navigation.navigate('SignIn')}
      />
      <AddBookingSheet
        isOpen={isAddMenuOpen}
        onEnterManually={openForm}
        onClose={() => setIsAddMenuOpen(false)}
      />
    </>
  );
}
