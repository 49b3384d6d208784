import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { WatchPriceButton } from '@/features/alerts';
import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { buyForecast, shortHistoryForecast, waitForecast } from '@dev/fixtures/forecasts';
import { noop } from '@dev/stories/noop';

import { ForecastScreenView } from './ForecastScreen.view';

const meta = {
  title: 'Forecast',
  component: ForecastScreenView,
  args: {
    criteria: flightCriteria,
    forecast: buyForecast,
    error: null,
    cachedAt: FIXTURE_NOW,
    isOffline: false,
    isRefreshing: false,
    watchButton: <WatchPriceButton criteria={flightCriteria} placement="footer" />,
    onRefresh: noop,
    onBack: noop,
  },
} satisfies Meta<typeof ForecastScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Buy: Story = {};

export const Wait: Story = { args: { forecast: waitForecast } };

export const NotEnoughData: Story = { args: { forecast: shortHistoryForecast } };

export const NoHistory: Story = {
  args: { forecast: { ...shortHistoryForecast, history: [], trackRecord: null } },
};

export const Loading: Story = { args: { forecast: undefined } };

export const Failed: Story = { args: { forecast: undefined, error: new ApiError('timeout') } };

export const Offline: Story = { args: { isOffline: true } };
