import type { Meta, StoryObj } from '@storybook/react';

import { budgetSearchParams, destinationFares, faresUnavailableError } from '@dev/fixtures/fares';
import { meetUpParams, meetUpResult } from '@dev/fixtures/meetUp';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { MeetUpFarePopup } from '../components/MeetUpFarePopup';
import { BudgetSearchScreenView } from './BudgetSearchScreen.view';

const meta = {
  title: 'Budget search',
  component: BudgetSearchScreenView,
  args: {
    ...LOADED_STATE,
    search: budgetSearchParams,
    currency: 'USD',
    result: destinationFares,
    isCreatingPoll: false,
    onCreatePoll: noop,
    onSearchChange: noop,
    onSelect: noop,
    onFarePress: noop,
    onBack: noop,
  },
} satisfies Meta<typeof BudgetSearchScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loaded: Story = {};

export const Selected: Story = { args: { selectedCode: 'ROM' } };

export const IncompleteForCouple: Story = {
  args: {
    search: { ...budgetSearchParams, maxBudget: 300, party: { ...budgetSearchParams.party, adults: 2 } },
    result: { ...destinationFares, unansweredProviders: ['Volaro'] },
  },
};

export const Loading: Story = { args: { result: undefined } };

export const OverBudget: Story = { args: { search: { ...budgetSearchParams, maxBudget: 50 } } };

export const NoFlights: Story = { args: { result: { ...destinationFares, fares: [] } } };

export const Failed: Story = { args: { result: undefined, error: faresUnavailableError } };

export const Offline: Story = { args: { isOffline: true } };

export const MeetUp: Story = { args: { search: meetUpParams, result: meetUpResult } };

export const MeetUpFares: Story = {
  args: { ...MeetUp.args, selectedCode: 'LIS' },
  render: args => (
    <>
      <BudgetSearchScreenView {...args} />
      <MeetUpFarePopup
        isOpen
        fare={meetUpResult.fares[1]}
        currency="USD"
        onOriginPress={noop}
        onClose={noop}
      />
    </>
  ),
};

export const MeetUpLoading: Story = { args: { search: meetUpParams, result: undefined } };

export const MeetUpEmpty: Story = { args: { search: meetUpParams, result: { ...meetUpResult, fares: [] } } };

export const MeetUpFailed: Story = { args: { ...MeetUpLoading.args, error: faresUnavailableError } };
