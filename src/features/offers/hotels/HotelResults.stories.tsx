import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { guestHotelResults, hotelCriteria, memberHotelResults } from '@dev/fixtures/hotelResults';
import { buildResultsArgs, ResultsWithFilterSheet } from '@dev/stories/offerStories';

import { ResultsScreenView } from '../screens/ResultsScreen.view';
import { EMPTY_HOTEL_FILTERS, type HotelFilters } from './hotelFilters';
import { hotelResultKind } from './hotelResultKind';
import type { HotelRow } from './hotelRows';

const meta = {
  title: 'Hotel results',
  component: ResultsScreenView<HotelRow, HotelFilters>,
  args: {
    ...buildResultsArgs(hotelCriteria, memberHotelResults),
    kind: hotelResultKind,
    selection: { sortId: 'cheapest', filters: EMPTY_HOTEL_FILTERS },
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
  args: {
    selection: {
      sortId: 'cheapest',
      filters: { ...EMPTY_HOTEL_FILTERS, minRating: 8, hasFreeCancellation: true },
    },
  },
  render: args => <ResultsWithFilterSheet {...args} />,
};
