import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { WatchPriceButtonView } from '@/features/alerts';
import { LaterFlightsBanner } from '@/features/connections';
import { selfTransferResults } from '@dev/fixtures/connections';
import { ForecastBanner } from '@/features/forecast';
import {
  buildProviderStatuses,
  flightCriteria,
  guestFlightResults,
  memberFlightResults,
} from '@dev/fixtures/flightResults';
import { multiCityCriteria, multiCityResults, nearbyCriteria, nearbyResults } from '@dev/fixtures/multiCity';
import { noop } from '@dev/stories/noop';

import { FilterSheet } from '../components/FilterSheet';
import { ShareButton } from '../components/ShareButton';
import { EMPTY_FLIGHT_FILTERS, type FlightFilters } from '../flights/flightFilters';
import { flightResultKind } from '../flights/flightResultKind';
import type { FlightRow } from '../flights/flightRows';
import { ResultsScreenView } from './ResultsScreen.view';

const meta = {
  title: 'Flight results',
  component: ResultsScreenView<FlightRow, FlightFilters>,
  args: {
    kind: flightResultKind,
    criteria: flightCriteria,
    results: guestFlightResults,
    error: null,
    banner: <ForecastBanner criteria={flightCriteria} onPress={noop} />,
    headerActions: (
      <>
        <WatchPriceButtonView placement="header" isWatching={false} isPending={false} onPress={noop} />
        <ShareButton onPress={noop} />
      </>
    ),
    selection: { sortId: 'cheapest', filters: EMPTY_FLIGHT_FILTERS },
    isStale: false,
    isRefreshing: false,
    isOffline: false,
    onSelectionChange: noop,
    onRowPress: noop,
    onRefresh: noop,
    onSignIn: noop,
    onBack: noop,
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
  render: args => {
    const filters: FlightFilters = {
      ...EMPTY_FLIGHT_FILTERS,
      stopCategories: [0],
      maxPrice: 660,
      departureWindows: [['day', 'evening']],
    };
    const rows = flightResultKind.buildRows(guestFlightResults);
    return (
      <>
        <ResultsScreenView {...args} />
        <FilterSheet
          isOpen
          matchingCount={2}
          totalCount={rows.length}
          formatCount={flightResultKind.formatCount}
          onReset={noop}
          onClose={noop}
        >
          <flightResultKind.FilterSections
            section="all"
            results={guestFlightResults}
            rows={rows}
            filters={filters}
            onChange={noop}
          />
        </FilterSheet>
      </>
    );
  },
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
  args: {
    criteria: multiCityCriteria,
    headerActions: <ShareButton onPress={noop} />,
    results: multiCityResults,
    banner: null,
  },
};

export const NearbyAirports: Story = {
  args: { criteria: nearbyCriteria, results: nearbyResults, banner: null },
};
export const LaterFlights: Story = {
  args: {
    results: selfTransferResults,
    banner: <LaterFlightsBanner criteria={flightCriteria} />,
    selection: {
      sortId: 'cheapest',
      filters: { ...flightResultKind.emptyFilters, departsAfter: '2027-03-09T17:15:00-05:00' },
    },
  },
};
