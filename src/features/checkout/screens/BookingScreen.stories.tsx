import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { buildInAppBooking, priceDropBooking, watchedBooking } from '@dev/fixtures/checkout';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { NotificationPrompt } from '../components/NotificationPrompt';
import { BookingScreenView } from './BookingScreen.view';

const meta = {
  title: 'Booking status',
  component: BookingScreenView,
  args: {
    ...LOADED_STATE,
    booking: buildInAppBooking(),
    onOpenTrip: noop,
    onRetry: noop,
    onChangeCard: noop,
    onSearchAgain: noop,
    onRebook: noop,
    onSignIn: noop,
    onBack: noop,
  },
} satisfies Meta<typeof BookingScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Pending: Story = { args: { booking: buildInAppBooking({ status: 'pending' }) } };
export const Confirmed: Story = {};
export const Watched: Story = {
  args: { booking: watchedBooking, notificationPrompt: <NotificationPrompt /> },
};
export const PriceDrop: Story = { args: { booking: priceDropBooking } };
export const CardDeclined: Story = {
  args: { booking: buildInAppBooking({ status: 'failed', failureReason: 'cardDeclined' }) },
};
export const ProviderDeclined: Story = {
  args: { booking: buildInAppBooking({ status: 'failed', failureReason: 'providerDeclined' }) },
};
export const TimedOut: Story = {
  args: { booking: buildInAppBooking({ status: 'failed', failureReason: 'timedOut' }) },
};
export const Cancelled: Story = {
  args: { booking: buildInAppBooking({ status: 'cancelled', refundAmount: '461.00' }) },
};
export const Offline: Story = { args: { ...Pending.args, isOffline: true } };
export const Loading: Story = { args: { booking: undefined } };
export const Failed: Story = { args: { booking: undefined, error: new ApiError('timeout') } };
export const SignedOut: Story = { args: { booking: undefined, isSignedIn: false } };
