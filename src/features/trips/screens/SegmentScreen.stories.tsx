import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { createMailHandlers } from '@dev/api/mailHandlers';
import { TICKETS } from '@dev/fixtures/mail';
import { carSegment, hotelSegment, romeTrip } from '@dev/fixtures/trips';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { BookingActions } from '../components/BookingActions';
import { SegmentScreenView } from './SegmentScreen.view';

const [booking] = romeTrip.bookings;

const meta = {
  title: 'Trips/Segment',
  component: SegmentScreenView,
  args: {
    ...LOADED_STATE,
    booking,
    isMissing: false,
    footer: <BookingActions trip={romeTrip} booking={booking} />,
    onBack: noop,
  },
} satisfies Meta<typeof SegmentScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Hotel: Story = { args: { segment: hotelSegment } };
export const Car: Story = { args: { segment: carSegment } };
export const WithTickets: Story = {
  args: { segment: carSegment },
  parameters: { isSignedIn: true, handlers: createMailHandlers({ attachments: TICKETS }) },
};
export const Offline: Story = { args: { segment: { ...hotelSegment, photoUrl: null }, isOffline: true } };
export const Loading: Story = {};
export const Missing: Story = { args: { isMissing: true } };
export const Failed: Story = { args: { error: new ApiError('response', 500) } };
