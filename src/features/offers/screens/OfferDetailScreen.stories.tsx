import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { selfTransferResults } from '@dev/fixtures/connections';
import { flightCriteria, memberFlightResults } from '@dev/fixtures/flightResults';
import { multiCityCriteria, multiCityResults } from '@dev/fixtures/multiCity';
import { OFFER_DETAIL_ARGS } from '@dev/stories/offerStories';

import type { FlightFilters } from '../flights/flightFilters';
import { flightResultKind } from '../flights/flightResultKind';
import type { FlightRow } from '../flights/flightRows';
import { OfferDetailScreenView } from './OfferDetailScreen.view';

const meta = {
  title: 'Flight detail',
  component: OfferDetailScreenView<FlightRow, FlightFilters>,
  args: {
    ...OFFER_DETAIL_ARGS,
    kind: flightResultKind,
    criteria: flightCriteria,
    itemId: 'tap',
    results: memberFlightResults,
  },
} satisfies Meta<typeof OfferDetailScreenView<FlightRow, FlightFilters>>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Member: Story = {};
export const TwoStopsWithCodeshare: Story = { args: { itemId: 'united' } };
export const SelfTransfer: Story = { args: { results: selfTransferResults } };
export const Stale: Story = { args: { itemId: 'delta', isStale: true } };
export const Offline: Story = { args: { isOffline: true } };
export const Loading: Story = { args: { results: undefined } };
export const SoldOut: Story = { args: { itemId: 'withdrawn' } };
export const Failed: Story = { args: { results: undefined, error: new ApiError('response', 500) } };
export const MultiCity: Story = {
  args: { criteria: multiCityCriteria, results: multiCityResults, itemId: '684' },
};
