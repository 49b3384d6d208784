import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { CARDS } from '@dev/fixtures/checkout';
import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { noop } from '@dev/stories/noop';

import { CardsScreenView } from './CardsScreen.view';

const meta = {
  title: 'Saved cards',
  component: CardsScreenView,
  args: {
    cards: CARDS,
    error: null,
    isOffline: false,
    cachedAt: FIXTURE_NOW,
    onRefresh: noop,
    onAdd: noop,
    onDelete: noop,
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
