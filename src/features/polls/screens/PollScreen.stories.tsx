import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { applyVote, buildPoll, flightPoll, meetUpPoll, mixedPoll } from '@dev/fixtures/polls';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { PollScreenView } from './PollScreen.view';

const votedPoll = applyVote(flightPoll, flightPoll.options[0].id);

const meta = {
  title: 'Polls/Poll',
  component: PollScreenView,
  args: {
    ...LOADED_STATE,
    poll: votedPoll,
    isNameMissing: false,
    pendingOptionId: null,
    onVote: noop,
    onBook: noop,
    onOpenOffer: noop,
    onOpenFlights: noop,
    onShare: noop,
    onClosePoll: noop,
    onDelete: noop,
    onAddName: noop,
    onSignIn: noop,
    onBack: noop,
  },
} satisfies Meta<typeof PollScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {};
export const Guest: Story = {
  args: { isSignedIn: false, poll: { ...flightPoll, isOwner: false, hiddenOptionCount: 1 } },
};
export const NameMissing: Story = { args: { poll: flightPoll, isNameMissing: true } };
export const MeetUp: Story = { args: { poll: applyVote(meetUpPoll, meetUpPoll.options[1].id) } };
export const Winner: Story = { args: { poll: buildPoll({ ...votedPoll, isClosed: true }) } };
export const Tie: Story = { args: { poll: buildPoll({ ...mixedPoll, isClosed: true }) } };
export const Offline: Story = { args: { isOffline: true } };
export const Loading: Story = { args: { poll: undefined } };
export const Failed: Story = { args: { poll: undefined, error: new ApiError('timeout') } };
export const Deleted: Story = {
  args: {
    poll: undefined,
    error: new ApiError('response', 404, {
      code: 'not_found',
      message: 'This poll was deleted, or its link is incomplete.',
    }),
  },
};
