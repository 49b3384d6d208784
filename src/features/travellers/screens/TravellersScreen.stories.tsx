import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { TRAVELLERS } from '@dev/fixtures/travellers';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { TravellersScreenView } from './TravellersScreen.view';

const meta = {
  title: 'Travellers',
  component: TravellersScreenView,
  args: {
    ...LOADED_STATE,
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
    onAdd: noop,
    onEdit: noop,
    onSignIn: noop,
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

export const SignedOut: Story = { args: { travellers: undefined, isSignedIn: false } };
