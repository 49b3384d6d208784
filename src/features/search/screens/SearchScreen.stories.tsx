import type { Meta, StoryObj } from '@storybook/react';

import { carCriteria } from '@dev/fixtures/carResults';
import { destinationFares } from '@dev/fixtures/fares';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { hotelCriteria } from '@dev/fixtures/hotelResults';
import { LOCATIONS } from '@dev/fixtures/locations';
import { multiCityCriteria, nearbyCriteria } from '@dev/fixtures/multiCity';
import { noop } from '@dev/stories/noop';

import { buildCarForm } from '../cars/carForm';
import { buildFlightForm } from '../flights/flightForm';
import { buildHotelForm } from '../hotels/hotelForm';
import { FEATURED_DESTINATIONS } from '../ideas/featuredDestinations';
import { appendLeg } from '../multi-city/legDrafts';
import { EMPTY_SEARCH_FORMS, type SearchForms } from '../searchForms';
import { SearchScreenView } from './SearchScreen.view';

const forms: SearchForms = {
  kind: 'flight',
  flightForm: buildFlightForm(flightCriteria),
  hotelForm: buildHotelForm(hotelCriteria),
  carForm: buildCarForm(carCriteria),
};

const pricedIdeas = destinationFares.fares
  .slice(2, 7)
  .reverse()
  .map(({ destination, ...fare }) => ({
    destination,
    fare: { ...fare, origin: LOCATIONS.BOS, currency: 'USD' },
  }));

const meta = {
  title: 'Search',
  component: SearchScreenView,
  parameters: { tab: 'Search' },
  args: {
    forms,
    fieldErrors: {},
    isSubmitting: false,
    isOffline: false,
    recentSearches: [],
    ideas: pricedIdeas,
    onIdeaSelect: noop,
    onFormsChange: noop,
    onSubmit: noop,
    onRepeatSearch: noop,
    onClearHistory: noop,
  },
} satisfies Meta<typeof SearchScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {
  args: { forms: EMPTY_SEARCH_FORMS, ideas: FEATURED_DESTINATIONS.map(destination => ({ destination })) },
};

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

export const Hotels: Story = {
  args: { forms: { ...forms, kind: 'hotel' }, recentSearches: [hotelCriteria, carCriteria, flightCriteria] },
};

export const Cars: Story = {
  args: { forms: { ...forms, kind: 'car', carForm: { ...forms.carForm, rentalType: 'oneWay' } } },
};

export const Invalid: Story = {
  args: {
    forms: { ...forms, flightForm: { ...forms.flightForm, destination: LOCATIONS.BOS, dates: null } },
    fieldErrors: {
      destination: "Choose somewhere other than where you're leaving from.",
      dates: 'Choose your dates.',
    },
  },
};

export const Anywhere: Story = {
  args: {
    ideas: pricedIdeas.slice(1),
    forms: {
      ...forms,
      flightForm: {
        ...forms.flightForm,
        destination: null,
        isAnywhere: true,
        maxBudget: 500,
        flexibleDates: { month: '2027-03', nights: 7 },
      },
    },
  },
};

const multiCityForm = buildFlightForm(multiCityCriteria);

export const MultiCity: Story = {
  args: { forms: { ...forms, flightForm: multiCityForm }, recentSearches: [multiCityCriteria] },
};

export const MultiCityIncomplete: Story = {
  args: {
    forms: { ...forms, flightForm: { ...multiCityForm, legs: appendLeg(multiCityForm.legs.slice(0, 1)) } },
    fieldErrors: { 'legs.1.destination': "Choose where you're flying to.", 'legs.1.date': 'Choose a date.' },
  },
};

export const NearbyAirports: Story = {
  args: { forms: { ...forms, flightForm: buildFlightForm(nearbyCriteria) } },
};

export const Submitting: Story = { args: { isSubmitting: true } };

export const Refused: Story = {
  args: { formError: "That's a lot of searches. Wait a minute and try again." },
};

export const Offline: Story = { args: { isOffline: true } };
