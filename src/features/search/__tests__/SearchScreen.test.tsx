import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';

import { failWithTimeout, refuseWith, type Handlers } from '@dev/api/handlers';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { pressAndSettle } from '@dev/testing/accountActions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { buildFlightForm, type FlightForm } from '../flights/flightForm';
import { setFlightForm } from '../searchFormStore';
import { addRecentSearch, useSearchHistoryStore } from '../searchHistoryStore';
import historyVersion1 from './searchHistory.v1.json';

async function chooseLocation(text: string, name: RegExp) {
  await userEvent.paste(await screen.findByLabelText('City or airport'), text);
  await pressAndSettle(name);
}

function renderFilledForm(formOverrides: Partial<FlightForm> = {}, handlers?: Handlers) {
  setFlightForm({ ...buildFlightForm(flightCriteria), ...formOverrides });
  return renderApp({ handlers });
}

it('sends the legs that were chosen through the chained pickers', async () => {
  const { api } = await renderApp();

  await pressAndSettle(/^From/);
  await chooseLocation('bos', /^Boston/);
  await chooseLocation('rome', /^Rome · All airports/);
  await pressAndSettle('Tuesday, March 9, 2027');
  await pressAndSettle('Tuesday, March 16, 2027');
  await pressAndSettle('Done');
  await pressAndSettle('Search flights');

  expect(api.requests.find(({ route }) => route === 'post /searches')?.body).toMatchObject({
    legs: [
      { origin: 'BOS', destination: 'ROM', date: '2027-03-09' },
      { origin: 'ROM', destination: 'BOS', date: '2027-03-16' },
    ],
  });
});

it('sends a single leg for a one-way trip', async () => {
  const { api } = await renderFilledForm();

  await pressAndSettle('Round trip');
  await pressAndSettle('One way', 'radio');
  await pressAndSettle('Search flights');

  expect(api.requests[0].body).toMatchObject({ legs: [{ origin: 'BOS', destination: 'ROM' }] });
});

it('marks the missing fields instead of searching', async () => {
  const { api } = await renderApp();

  await pressAndSettle('Search flights');

  expect(screen.getByRole('button', { name: /^From/ })).toHaveTextContent(/Choose where you're flying from/);
  expect(api.requests).toEqual([]);
});

it("shows the server's field error at its field", async () => {
  const fieldErrors = { 'legs.0.date': 'That date has already passed in Boston.' };
  await renderFilledForm({}, { 'post /searches': refuseWith(422, { message: 'Invalid', fieldErrors }) });

  await pressAndSettle('Search flights');

  expect(await screen.findByRole('button', { name: /^Dates.*already passed in Boston/ })).toBeOnTheScreen();
});

it('shows the message of a refusal', async () => {
  await renderFilledForm({}, { 'post /searches': refuseWith(429, { message: 'Wait a minute.' }) });

  await pressAndSettle('Search flights');

  expect(await screen.findByText('Wait a minute.')).toBeOnTheScreen();
});

it('offers a retry after a timeout', async () => {
  const { api } = await renderFilledForm({}, { 'post /searches': failWithTimeout });
  await pressAndSettle('Search flights');

  await pressAndSettle('Try again');

  expect(api.requests).toHaveLength(2);
});

it('opens sign-in on a 401', async () => {
  await renderFilledForm({}, { 'post /searches': refuseWith(401, { message: 'Your session has ended.' }) });

  await pressAndSettle('Search flights');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('swaps origin and destination', async () => {
  await renderFilledForm();

  await pressAndSettle('Swap origin and destination');

  expect(screen.getByRole('button', { name: 'From, Rome · All airports' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'To, Boston · BOS' })).toBeOnTheScreen();
});

it('allows at most nine travellers', async () => {
  await renderFilledForm({ party: { adults: 5, children: 4, infants: 0, cabin: 'economy' } });

  await pressAndSettle(/^Travellers/);

  expect(screen.getAllByRole('button', { name: /^More:/, disabled: true })).toHaveLength(3);
});

it('allows at most one infant per adult', async () => {
  await renderFilledForm();
  await pressAndSettle(/^Travellers/);

  await pressAndSettle('More: Infants');

  expect(screen.getByRole('button', { name: 'More: Infants' })).toBeDisabled();
});

it('disables past days in the calendar', async () => {
  jest.setSystemTime(new Date(2027, 2, 5, 12));
  await renderApp();

  await pressAndSettle(/^Dates/);

  expect(screen.getByRole('button', { name: 'Thursday, March 4, 2027' })).toBeDisabled();
});

it('lists a chosen location as recent in the next picker', async () => {
  await renderApp();
  await pressAndSettle(/^From/);

  await chooseLocation('lis', /^Lisbon/);
  await advanceTime(500);

  expect(screen.getByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Lisbon/ })).toBeOnTheScreen();
});

it('repeats a search from history that was stored in format version 1', async () => {
  await AsyncStorage.setItem('farewing.searchHistory', JSON.stringify(historyVersion1));
  await useSearchHistoryStore.persist.rehydrate();
  await renderApp();

  await pressAndSettle(/^Boston to Rome/);

  expect(await screen.findByText('5 flights')).toBeOnTheScreen();
});

it('hides a recent search whose date has passed', async () => {
  addRecentSearch(flightCriteria);
  jest.setSystemTime(new Date(2027, 2, 10, 12));

  await renderApp();

  expect(screen.queryByText('Recent searches')).not.toBeOnTheScreen();
});
