import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { CARDS } from '@dev/fixtures/checkout';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { CardsScreenView } from './CardsScreen.view';

const meta = {
  title: 'Saved cards',
  component: CardsScreenView,
  args: {
    ...LOADED_STATE,
    cards: CARDS,
    onAdd: noop,
    onDelete: noop,
    onSignIn: noop,
    onBack: noop,
  },
} satisfies Meta<typeof CardsScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const List: Story = {};
export const Empty: Story = { args: { cards: [] } };
export const Loading: Story = { args: { cards: undefined } };
export const Failed: Story = { args: { cards: undefined, error: new ApiError('timeout') } };
export const Offline: Story = { args: { isOffline: true } };
export const SignedOut: Story = { args: { cards: undefined, isSignedIn: false } };
