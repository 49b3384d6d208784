import { screen, userEvent } from '@testing-library/react-native';

import { failWithTimeout, refuseWith, type Handlers } from '@dev/api/handlers';
import type { InMemoryApi } from '@dev/api/inMemoryApi';
import { fareCalendar, fareCalendarParams } from '@dev/fixtures/fares';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { openScreen, renderApp } from '@dev/testing/renderApp';

async function renderCalendar(params = fareCalendarParams, handlers?: Handlers) {
  const { api } = await renderApp({ handlers });
  await openScreen('FareCalendar', params);
  return api;
}

function getLastRequest(api: InMemoryApi, route: string) {
  return api.requests.filter(request => request.route === route).at(-1);
}

it('highlights the cheapest day', async () => {
  await renderCalendar();

  expect(await screen.findByRole('button', { name: 'Wednesday, March 3, 2027 · $455 · Low' })).toBeSelected();
});

it('shows the saving against the searched date', async () => {
  await renderCalendar();

  expect(await screen.findByText('Leave on Wed, Mar 3 and save $34')).toBeOnTheScreen();
});

it('searches the tapped day for the whole party', async () => {
  const api = await renderCalendar({
    ...fareCalendarParams,
    party: { ...fareCalendarParams.party, adults: 2 },
  });

  await userEvent.press(await screen.findByRole('button', { name: /March 10, 2027/ }));

  expect(getLastRequest(api, 'post /searches')?.body).toMatchObject({
    passengers: 2,
    legs: [
      { origin: 'BOS', destination: 'ROM', date: '2027-03-10' },
      { origin: 'ROM', destination: 'BOS', date: '2027-03-17' },
    ],
  });
});

it('requests the chosen month and trip length', async () => {
  const api = await renderCalendar();

  await userEvent.press(await screen.findByRole('button', { name: 'Next month' }));
  await userEvent.press(screen.getByRole('radio', { name: 'One way' }));

  expect(getLastRequest(api, 'get /fares/calendar')?.query).toMatchObject({ month: '2027-04', nights: null });
});

it('offers a retry after a failure', async () => {
  const api = await renderCalendar(fareCalendarParams, { 'get /fares/calendar': failWithTimeout });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.handlers['get /fares/calendar'] = () => fareCalendar;

  await userEvent.press(retryButton);

  expect(await screen.findByText('from $455')).toBeOnTheScreen();
});

it('returns to the previous month after a failure', async () => {
  const api = await renderCalendar();
  await screen.findByText('from $455');
  api.handlers['get /fares/calendar'] = failWithTimeout;
  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));
  await screen.findByRole('button', { name: 'Try again' });

  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('from $455')).toBeOnTheScreen();
});

it('reports a failed refresh of fares that are already shown', async () => {
  const api = await renderCalendar(fareCalendarParams, {
    'get /fares/calendar': () => ({ ...fareCalendar, unansweredProviders: ['Volaro'] }),
  });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.handlers['get /fares/calendar'] = refuseWith(400, { message: 'No fares today.' });

  await userEvent.press(retryButton);

  expect(await screen.findByText('No fares today.')).toBeOnTheScreen();
});

it('opens from flight results with their month and trip length', async () => {
  const { api } = await renderApp();
  await openScreen('Results', { criteria: flightCriteria });

  await userEvent.press(await screen.findByRole('button', { name: 'Dates' }));

  expect(getLastRequest(api, 'get /fares/calendar')?.query).toMatchObject({
    destination: 'ROM',
    month: '2027-03',
    nights: 7,
  });
});
