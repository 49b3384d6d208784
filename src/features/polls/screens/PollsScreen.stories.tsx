import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { flightPoll, meetUpPoll, mixedPoll, summarizePoll } from '@dev/fixtures/polls';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { PollsScreenView } from './PollsScreen.view';

const polls = [flightPoll, mixedPoll, { ...meetUpPoll, isClosed: true }].map(summarizePoll);

const meta = {
  title: 'Polls/List',
  component: PollsScreenView,
  args: { ...LOADED_STATE, polls, onOpenPoll: noop, onSearch: noop, onSignIn: noop, onBack: noop },
} satisfies Meta<typeof PollsScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loaded: Story = {};
export const Empty: Story = { args: { polls: [] } };
export const Loading: Story = { args: { polls: undefined } };
export const Failed: Story = { args: { polls: undefined, error: new ApiError('timeout') } };
export const Offline: Story = { args: { isOffline: true } };
export const SignedOut: Story = { args: { polls: undefined, isSignedIn: false } };
