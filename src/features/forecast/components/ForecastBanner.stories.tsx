import type { Meta, StoryObj } from '@storybook/react';

import { ScreenBody } from '@/components/common';
import { buyForecast, shortHistoryForecast, waitForecast } from '@dev/fixtures/forecasts';
import { noop } from '@dev/stories/noop';

import { ForecastBannerView } from './ForecastBanner.view';

const meta = {
  title: 'Forecast banner',
  component: ForecastBannerView,
  args: { isLoading: false, isSingleTraveller: true, onPress: noop, onRetry: noop },
} satisfies Meta<typeof ForecastBannerView>;
export default meta;

export const States: StoryObj<typeof meta> = {
  render: args => (
    <ScreenBody>
      <ForecastBannerView {...args} forecast={buyForecast} />
      <ForecastBannerView {...args} forecast={waitForecast} isSingleTraveller={false} />
      <ForecastBannerView {...args} forecast={shortHistoryForecast} />
      <ForecastBannerView {...args} isLoading />
      <ForecastBannerView {...args} />
    </ScreenBody>
  ),
};
