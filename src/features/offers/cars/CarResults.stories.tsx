import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { guestCarResults, carCriteria, memberCarResults } from '@dev/fixtures/carResults';
import { noop } from '@dev/stories/noop';

import { FilterSheet } from '../components/FilterSheet';
import { ResultsScreenView } from '../screens/ResultsScreen.view';
import { EMPTY_CAR_FILTERS, filterCarRows, type CarFilters } from './carFilters';
import { CarFilterSections } from './CarFilterSections';
import { carResultKind } from './carResultKind';
import { buildCarRows, type CarRow } from './carRows';

const meta = {
  title: 'Car results',
  component: ResultsScreenView<CarRow, CarFilters>,
  args: {
    kind: carResultKind,
    criteria: carCriteria,
    results: memberCarResults,
    error: null,
    selection: { sortId: 'cheapest', filters: EMPTY_CAR_FILTERS },
    isStale: false,
    isRefreshing: false,
    isOffline: false,
    onSelectionChange: noop,
    onRowPress: noop,
    onRefresh: noop,
    onSignIn: noop,
    onBack: noop,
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
  render: args => {
    const filters: CarFilters = { ...EMPTY_CAR_FILTERS, carClasses: ['compact', 'suv'] };
    const rows = buildCarRows(memberCarResults);
    return (
      <>
        <ResultsScreenView {...args} />
        <FilterSheet
          isOpen
          matchingCount={filterCarRows(rows, filters).length}
          totalCount={rows.length}
          formatCount={carResultKind.formatCount}
          onReset={noop}
          onClose={noop}
        >
          <CarFilterSections
            section="all"
            results={memberCarResults}
            rows={rows}
            filters={filters}
            onChange={noop}
          />
        </FilterSheet>
      </>
    );
  },
};
