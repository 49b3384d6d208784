import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { guestHotelResults, hotelCriteria, memberHotelResults } from '@dev/fixtures/hotelResults';
import { noop } from '@dev/stories/noop';

import { FilterSheet } from '../components/FilterSheet';
import { ResultsScreenView } from '../screens/ResultsScreen.view';
import { EMPTY_HOTEL_FILTERS, filterHotelRows, type HotelFilters } from './hotelFilters';
import { HotelFilterSections } from './HotelFilterSections';
import { hotelResultKind } from './hotelResultKind';
import { buildHotelRows, type HotelRow } from './hotelRows';

const meta = {
  title: 'Hotel results',
  component: ResultsScreenView<HotelRow, HotelFilters>,
  args: {
    kind: hotelResultKind,
    criteria: hotelCriteria,
    results: memberHotelResults,
    error: null,
    selection: { sortId: 'cheapest', filters: EMPTY_HOTEL_FILTERS },
    isStale: false,
    isRefreshing: false,
    isOffline: false,
    onSelectionChange: noop,
    onRowPress: noop,
    onRefresh: noop,
    onSignIn: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ResultsScreenView<HotelRow, HotelFilters>>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Member: Story = {};
export const Guest: Story = { args: { results: guestHotelResults } };
export const Loading: Story = { args: { results: undefined } };
export const Failed: Story = { args: { results: undefined, error: new ApiError('timeout') } };
export const Offline: Story = { args: { isOffline: true } };
export const NoResults: Story = { args: { results: { ...memberHotelResults, offers: [] } } };

export const SparseListing: Story = {
  args: { selection: { sortId: 'cheapest', filters: { ...EMPTY_HOTEL_FILTERS, minPrice: 1000 } } },
};

export const Filters: Story = {
  render: args => {
    const filters: HotelFilters = { ...EMPTY_HOTEL_FILTERS, minRating: 8, hasFreeCancellation: true };
    const rows = buildHotelRows(memberHotelResults);
    return (
      <>
        <ResultsScreenView {...args} />
        <FilterSheet
          isOpen
          matchingCount={filterHotelRows(rows, filters).length}
          totalCount={rows.length}
          formatCount={hotelResultKind.formatCount}
          onReset={noop}
          onClose={noop}
        >
          <HotelFilterSections
            section="all"
            results={memberHotelResults}
            rows={rows}
            filters={filters}
            onChange={noop}
          />
        </FilterSheet>
      </>
    );
  },
};
