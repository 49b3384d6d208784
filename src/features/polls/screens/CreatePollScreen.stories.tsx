import type { Meta, StoryObj } from '@storybook/react';
import { useForm } from 'react-hook-form';

import { ApiError } from '@/api/errors';
import { findOfferSnapshot } from '@dev/fixtures/offerSnapshots';
import { flightPoll, meetUpPoll, summarizePoll } from '@dev/fixtures/polls';
import { noop } from '@dev/stories/noop';

import { buildOfferCandidate } from '../candidates';
import {
  CreatePollScreenView,
  NEW_POLL,
  type CreatePollScreenViewProps,
  type PollForm,
} from './CreatePollScreen.view';

const candidates = ['tap.aerobook', 'aerLingus.volaro', 'ita.aerobook', 'delta.aerobook'].map(offerId =>
  buildOfferCandidate(findOfferSnapshot(offerId)!),
);

function CreatePollStory({ target, title, ...props }: Omit<CreatePollScreenViewProps, 'control'> & PollForm) {
  const { control } = useForm<PollForm>({ defaultValues: { target, title } });
  return <CreatePollScreenView {...props} control={control} />;
}

const meta = {
  title: 'Polls/Create',
  component: CreatePollStory,
  args: {
    target: NEW_POLL,
    title: flightPoll.title,
    candidates,
    selectedIds: [candidates[0].id, candidates[2].id],
    openPolls: [],
    error: null,
    isSignedIn: true,
    isOffline: false,
    isSubmitting: false,
    onSelectionChange: noop,
    onShowMore: noop,
    onRefresh: noop,
    onSubmit: noop,
    onSignIn: noop,
    onBack: noop,
  },
} satisfies Meta<typeof CreatePollStory>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Flights: Story = {};
export const MeetUp: Story = {
  args: { title: meetUpPoll.title, candidates: meetUpPoll.options, selectedIds: [meetUpPoll.options[0].id] },
};
export const ExistingPoll: Story = {
  args: { target: flightPoll.token, openPolls: [summarizePoll(flightPoll)] },
};
export const SignedOut: Story = { args: { isSignedIn: false } };
export const Loading: Story = { args: { candidates: undefined } };
export const Empty: Story = { args: { candidates: [] } };
export const Offline: Story = {
  args: { candidates: undefined, isOffline: true, error: new ApiError('offline') },
};
