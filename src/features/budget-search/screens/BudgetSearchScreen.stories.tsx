import type { Meta, StoryObj } from '@storybook/react';

import { budgetSearchParams, destinationFares, faresUnavailableError } from '@dev/fixtures/fares';
import { noop } from '@dev/stories/noop';

import { BudgetSearchScreenView } from './BudgetSearchScreen.view';

const meta = {
  title: 'Budget search',
  component: BudgetSearchScreenView,
  args: {
    search: budgetSearchParams,
    currency: 'USD',
    result: destinationFares,
    error: null,
    isRefreshing: false,
    isOffline: false,
    onSearchChange: noop,
    onSelect: noop,
    onFarePress: noop,
    onRetry: noop,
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
