import type { Meta, StoryObj } from '@storybook/react';

import type { FlightSegment } from '@/api/schema';
import { createFlightStatusHandlers } from '@dev/api/flightStatusHandlers';
import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { LIVE_TRIP_STATUSES, liveTrip } from '@dev/fixtures/liveTrip';
import { berlinTrip } from '@dev/fixtures/trips';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { applyStatuses } from '../liveSegments';
import { FlightSegmentScreen } from './FlightSegmentScreen';
import { SharedTripScreenView } from './SharedTripScreen.view';
import { TripsScreenView } from './TripsScreen.view';

const segments = applyStatuses(
  liveTrip.segments,
  Object.fromEntries(LIVE_TRIP_STATUSES.map(status => [status.flightKey, status])),
);

export default {
  title: 'Flight status/Trip',
  parameters: { isSignedIn: true, handlers: createFlightStatusHandlers(LIVE_TRIP_STATUSES) },
} satisfies Meta;

export const Segment: StoryObj = {
  render: () => (
    <FlightSegmentScreen
      trip={liveTrip}
      booking={liveTrip.bookings[0]}
      segment={liveTrip.segments[0] as FlightSegment}
      tripCachedAt={FIXTURE_NOW}
    />
  ),
};
export const Timeline: StoryObj = {
  render: () => <SharedTripScreenView {...LOADED_STATE} trip={{ ...liveTrip, segments }} onBack={noop} />,
};
export const List: StoryObj = {
  parameters: { tab: 'Trips' },
  render: () => (
    <TripsScreenView
      {...LOADED_STATE}
      trips={{ upcoming: [liveTrip, berlinTrip], past: [] }}
      period="upcoming"
      nextTripId={liveTrip.id}
      nextTripSegments={segments.slice(1)}
      onPeriodChange={noop}
      onOpenTrip={noop}
      onOpenSegment={noop}
      onAddBooking={noop}
      onSignIn={noop}
    />
  ),
};
