import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { TRAVELLERS } from '@dev/fixtures/travellers';
import { noop } from '@dev/stories/noop';

import { TravellersScreenView } from './TravellersScreen.view';

const meta = {
  title: 'Travellers',
  component: TravellersScreenView,
  args: {
    travellers: [
      ...TRAVELLERS,
      {
        ...TRAVELLERS[0],
        id: 'traveller-with-long-name',
        firstName: 'Maria da Conceição',
        lastName: 'Albuquerque Figueiredo',
        birthDate: '1958-09-30',
        nationalityName: 'Portugal',
        passportLast4: '0932',
        passportExpiry: '2026-08-14',
      },
    ],
    error: null,
    isOffline: false,
    cachedAt: FIXTURE_NOW,
    onRefresh: noop,
    onAdd: noop,
    onEdit: noop,
    onBack: noop,
  },
} satisfies Meta<typeof TravellersScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Saved: Story = {};

export const Empty: Story = { args: { travellers: [] } };

export const Loading: Story = { args: { travellers: undefined } };

export const Failed: Story = { args: { travellers: undefined, error: new ApiError('timeout') } };

export const Offline: Story = { args: { isOffline: true } };
