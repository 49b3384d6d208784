import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { LaterFlightsBanner } from '@/features/connections';
import { ForecastBanner } from '@/features/forecast';
import { selfTransferResults } from '@dev/fixtures/connections';
import {
  buildProviderStatuses,
  flightCriteria,
  guestFlightResults,
  memberFlightResults,
} from '@dev/fixtures/flightResults';
import { multiCityCriteria, multiCityResults, nearbyCriteria, nearbyResults } from '@dev/fixtures/multiCity';
import { noop } from '@dev/stories/noop';
import { buildResultsArgs, ResultsWithFilterSheet } from '@dev/stories/offerStories';

import { EMPTY_FLIGHT_FILTERS, type FlightFilters } from '../flights/flightFilters';
import { flightResultKind } from '../flights/flightResultKind';
import type { FlightRow } from '../flights/flightRows';
import { ResultsScreenView } from './ResultsScreen.view';

const meta = {
  title: 'Flight results',
  component: ResultsScreenView<FlightRow, FlightFilters>,
  args: {
    ...buildResultsArgs(flightCriteria, guestFlightResults),
    kind: flightResultKind,
    banner: <ForecastBanner criteria={flightCriteria} onPress={noop} />,
    selection: { sortId: 'cheapest', filters: EMPTY_FLIGHT_FILTERS },
    onCompareDates: noop,
  },
} satisfies Meta<typeof ResultsScreenView<FlightRow, FlightFilters>>;
export default meta;

type Story = StoryObj<typeof meta>;

const emptyResults = { ...guestFlightResults, offers: [], lockedDealCount: 0 };

export const Arriving: Story = {
  args: {
    results: { ...guestFlightResults, cursor: 6, isComplete: false, providers: buildProviderStatuses(6) },
  },
};

export const Member: Story = { args: { results: memberFlightResults } };

export const Filters: Story = {
  args: {
    selection: {
      sortId: 'cheapest',
      filters: {
        ...EMPTY_FLIGHT_FILTERS,
        stopCategories: [0],
        maxPrice: 660,
        departureWindows: [['day', 'evening']],
      },
    },
  },
  render: args => <ResultsWithFilterSheet {...args} />,
};

export const Loading: Story = { args: { results: undefined } };

export const StaleWithUnansweredSites: Story = {
  args: {
    isStale: true,
    results: { ...guestFlightResults, providers: buildProviderStatuses(6, 'timedOut') },
  },
};

export const LongItinerary: Story = {
  args: { selection: { sortId: 'cheapest', filters: { ...EMPTY_FLIGHT_FILTERS, stopCategories: [2] } } },
};

export const NoMatches: Story = {
  args: { selection: { sortId: 'cheapest', filters: { ...EMPTY_FLIGHT_FILTERS, maxPrice: 100 } } },
};

export const NoResults: Story = { args: { results: emptyResults } };

export const NoSiteAnswered: Story = {
  args: { results: { ...emptyResults, providers: buildProviderStatuses(0, 'failed') } },
};

export const TimedOut: Story = { args: { results: undefined, error: new ApiError('timeout') } };

export const Offline: Story = { args: { isOffline: true } };

export const MultiCity: Story = {
  args: { ...buildResultsArgs(multiCityCriteria, multiCityResults), banner: null, onCompareDates: undefined },
};

export const NearbyAirports: Story = {
  args: { ...buildResultsArgs(nearbyCriteria, nearbyResults), banner: null, onCompareDates: undefined },
};

export const LaterFlights: Story = {
  args: {
    results: selfTransferResults,
    banner: <LaterFlightsBanner criteria={flightCriteria} />,
    selection: {
      sortId: 'cheapest',
      filters: { ...EMPTY_FLIGHT_FILTERS, departsAfter: '2027-03-09T17:15:00-05:00' },
    },
  },
};
