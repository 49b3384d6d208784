import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { noop } from '@dev/stories/noop';

import { LaterFlightsScreenView } from './LaterFlightsScreen.view';

const meta = {
  title: 'Connection help/Later flights',
  component: LaterFlightsScreenView,
  args: { error: null, isSignedOut: false, onRetry: noop, onSignIn: noop, onBack: noop },
} satisfies Meta<typeof LaterFlightsScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loading: Story = {};
export const Offline: Story = { args: { error: new ApiError('offline') } };
export const SignedOut: Story = { args: { isSignedOut: true } };
