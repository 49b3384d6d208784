import type { Meta, StoryObj } from '@storybook/react';

import { fareCalendar, fareCalendarParams, faresUnavailableError } from '@dev/fixtures/fares';
import { LOADED_STATE } from '@dev/stories/loadState';
import { noop } from '@dev/stories/noop';

import { FareCalendarScreenView } from './FareCalendarScreen.view';

const meta = {
  title: 'Fare calendar',
  component: FareCalendarScreenView,
  args: {
    ...LOADED_STATE,
    search: fareCalendarParams,
    nightOptions: [null, 3, 7, 14],
    calendar: fareCalendar,
    onMonthChange: noop,
    onNightsChange: noop,
    onFarePress: noop,
    onBack: noop,
  },
} satisfies Meta<typeof FareCalendarScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Loaded: Story = {};

export const LongPrices: Story = {
  args: {
    calendar: {
      ...fareCalendar,
      currency: 'KRW',
      fares: fareCalendar.fares.map(fare => ({ ...fare, price: String(Number(fare.price) * 1430) })),
    },
  },
};

export const IncompleteForFamily: Story = {
  args: {
    search: { ...fareCalendarParams, party: { adults: 2, children: 1, infants: 0, cabin: 'premiumEconomy' } },
    calendar: { ...fareCalendar, unansweredProviders: ['Volaro'] },
  },
};

export const Loading: Story = { args: { calendar: undefined } };

export const Empty: Story = { args: { calendar: { ...fareCalendar, fares: [] } } };

export const Failed: Story = { args: { calendar: undefined, error: faresUnavailableError } };

export const Offline: Story = { args: { isOffline: true } };
