import type { Meta, StoryObj } from '@storybook/react';

import { flightCriteria } from '@dev/fixtures/flightResults';
import { LOCATIONS } from '@dev/fixtures/locations';
import { noop } from '@dev/stories/noop';

import { buildFlightForm, EMPTY_FLIGHT_FORM } from '../flights/flightForm';
import { SearchScreenView } from './SearchScreen.view';

const flightForm = buildFlightForm(flightCriteria);

const meta = {
  title: 'Search',
  component: SearchScreenView,
  parameters: { tab: 'Search' },
  args: {
    flightForm,
    fieldErrors: {},
    isSubmitting: false,
    isOffline: false,
    recentSearches: [],
    onFlightFormChange: noop,
    onSubmit: noop,
    onRepeatSearch: noop,
    onClearHistory: noop,
  },
} satisfies Meta<typeof SearchScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = { args: { flightForm: EMPTY_FLIGHT_FORM } };

export const Filled: Story = {
  args: {
    recentSearches: [
      flightCriteria,
      {
        ...flightCriteria,
        tripType: 'oneWay',
        checkedBags: 0,
        legs: [{ origin: LOCATIONS.BOS, destination: LOCATIONS.LIS, date: '2027-04-23' }],
      },
    ],
  },
};

export const Invalid: Story = {
  args: {
    flightForm: { ...flightForm, destination: LOCATIONS.BOS, dates: null },
    fieldErrors: {
      destination: "Choose somewhere other than where you're leaving from.",
      dates: 'Choose your dates.',
    },
  },
};

export const Submitting: Story = { args: { isSubmitting: true } };

export const Refused: Story = {
  args: { formError: "That's a lot of searches. Wait a minute and try again." },
};

export const Offline: Story = { args: { isOffline: true } };
