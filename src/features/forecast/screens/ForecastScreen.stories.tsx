import type { Meta, StoryObj } from '@storybook/react';

import { ApiError } from '@/api/errors';
import { WatchPriceButton } from '@/features/alerts';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { buyForecast, shortHistoryForecast, waitForecast } from '@dev/fixtures/forecasts';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { ForecastScreenView } from './ForecastScreen.view';

const meta = {
  title: 'Forecast',
  component: ForecastScreenView,
  args: {
    ...LOADED_STATE,
    criteria: flightCriteria,
    forecast: buyForecast,
    watchButton: <WatchPriceButton criteria={flightCriteria} placement="footer" />,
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
