import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { createMailHandlers } from '@dev/api/mailHandlers';
import { MAILS } from '@dev/fixtures/mail';
import { romeTrip, TRIPS } from '@dev/fixtures/trips';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { AddBookingSheet } from '../components/AddBookingSheet';
import { MergeSuggestionCard } from '../components/MergeSuggestionCard';
import { splitTrips } from '../tripSummary';
import { TripsScreenView } from './TripsScreen.view';

const meta = {
  title: 'Trips/List',
  component: TripsScreenView,
  parameters: { tab: 'Trips' },
  args: {
    ...LOADED_STATE,
    trips: splitTrips(TRIPS, LOADED_STATE.cachedAt),
    period: 'upcoming',
    nextTripId: romeTrip.id,
    nextTripSegments: romeTrip.segments,
    onPeriodChange: noop,
    onOpenTrip: noop,
    onOpenSegment: noop,
    onAddBooking: noop,
    onSignIn: noop,
  },
} satisfies Meta<typeof TripsScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Upcoming: Story = {};
export const Past: Story = { args: { period: 'past' } };
export const MergeSuggestion: Story = {
  args: {
    notices: <MergeSuggestionCard suggestion={{ tripId: 'rome', otherTripId: 'berlin' }} trips={TRIPS} />,
  },
};
export const UnreadableMail: Story = {
  parameters: { isSignedIn: true, handlers: createMailHandlers({ mails: MAILS }) },
};
export const AddMenu: Story = {
  parameters: { isSignedIn: true },
  args: { notices: <AddBookingSheet isOpen onEnterManually={noop} onClose={noop} /> },
};
export const Empty: Story = { args: { trips: { upcoming: [], past: [] } } };
export const Offline: Story = { args: { isOffline: true } };
export const SessionEnded: Story = { args: { isSignedIn: false } };
export const SignedOut: Story = { args: { trips: undefined, isSignedIn: false } };
export const Loading: Story = { args: { trips: undefined } };
export const Failed: Story = { args: { trips: undefined, error: new ApiError('response', 500) } };
