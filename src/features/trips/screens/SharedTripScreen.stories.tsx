import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { romeTrip } from '@dev/fixtures/trips';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { SharedTripScreenView } from './SharedTripScreen.view';

const segments = romeTrip.segments.map(segment => ({ ...segment, confirmationCode: null }));

const meta = {
  title: 'Trips/Shared',
  component: SharedTripScreenView,
  args: { ...LOADED_STATE, trip: { ...romeTrip, segments }, onBack: noop },
} satisfies Meta<typeof SharedTripScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loaded: Story = {};
export const Loading: Story = { args: { trip: undefined } };
export const Revoked: Story = {
  args: {
    trip: undefined,
    error: new ApiError('response', 404, { code: 'not_found', message: 'Ask the traveller for a new link.' }),
  },
};
