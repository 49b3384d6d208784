import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { guestCarResults, carCriteria, memberCarResults } from '@dev/fixtures/carResults';
import { buildResultsArgs, ResultsWithFilterSheet } from '@dev/stories/offerStories';

import { ResultsScreenView } from '../screens/ResultsScreen.view';
import { EMPTY_CAR_FILTERS, type CarFilters } from './carFilters';
import { carResultKind } from './carResultKind';
import type { CarRow } from './carRows';

const meta = {
  title: 'Car results',
  component: ResultsScreenView<CarRow, CarFilters>,
  args: {
    ...buildResultsArgs(carCriteria, memberCarResults),
    kind: carResultKind,
    selection: { sortId: 'cheapest', filters: EMPTY_CAR_FILTERS },
  },
} satisfies Meta<typeof ResultsScreenView<CarRow, CarFilters>>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Member: Story = {};
export const Guest: Story = { args: { results: guestCarResults } };
export const Loading: Story = { args: { results: undefined } };
export const Failed: Story = { args: { results: undefined, error: new ApiError('timeout') } };
export const Offline: Story = { args: { isOffline: true } };
export const NoResults: Story = { args: { results: { ...memberCarResults, offers: [] } } };

export const SparseListing: Story = {
  args: { selection: { sortId: 'cheapest', filters: { ...EMPTY_CAR_FILTERS, minPrice: 1000 } } },
};

export const Filters: Story = {
  args: {
    selection: { sortId: 'cheapest', filters: { ...EMPTY_CAR_FILTERS, carClasses: ['compact', 'suv'] } },
  },
  render: args => <ResultsWithFilterSheet {...args} />,
};
