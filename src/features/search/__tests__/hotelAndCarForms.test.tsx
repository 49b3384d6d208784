import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { refuseWith } from '@dev/api/handlers';
import type { InMemoryApi } from '@dev/api/inMemoryApi';
import { carCriteria } from '@dev/fixtures/carResults';
import { hotelCriteria } from '@dev/fixtures/hotelResults';
import { TOWNS } from '@dev/fixtures/towns';
import { pressAndSettle } from '@dev/testing/accountActions';
import { renderApp } from '@dev/testing/renderApp';

import { fillSearchForm } from '../searchFormStore';
import { addRecentLocation, addRecentSearch } from '../searchHistoryStore';

function getSearchRequest(api: InMemoryApi) {
  return api.requests.find(({ route }) => route === 'post /searches')?.body;
}

it('sends the town and dates that were chosen for a hotel', async () => {
  const { api } = await renderApp();

  await pressAndSettle('Hotels', 'tab');
  await pressAndSettle(/^Destination/);
  await userEvent.paste(await screen.findByLabelText('City, town or airport'), 'posi');
  await pressAndSettle('Positano · Italy');
  await pressAndSettle('Tuesday, March 9, 2027');
  await pressAndSettle('Friday, March 12, 2027');
  await pressAndSettle('Done');
  await pressAndSettle('Search hotels');

  expect(getSearchRequest(api)).toMatchObject({
    kind: 'hotel',
    destination: 'G3170051',
    startDate: '2027-03-09',
    endDate: '2027-03-12',
  });
});

it('does not accept the check-in day as the check-out day', async () => {
  fillSearchForm(hotelCriteria);
  await renderApp();

  await pressAndSettle(/^Dates/);
  await pressAndSettle('Tuesday, March 9, 2027');
  await pressAndSettle('Tuesday, March 9, 2027');

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('adds a guest when a room would be empty', async () => {
  fillSearchForm({ ...hotelCriteria, guests: 1 });
  const { api } = await renderApp();

  await pressAndSettle(/^Guests and rooms/);
  await pressAndSettle('More: Rooms');
  await pressAndSettle('Done');
  await pressAndSettle('Search hotels');

  expect(getSearchRequest(api)).toMatchObject({ passengers: 2, rooms: 2 });
});

it('does not offer a recent town as the origin of a flight', async () => {
  addRecentLocation(TOWNS.positano);
  await renderApp();

  await pressAndSettle(/^From/);

  expect(await screen.findByText('Type a city, an airport or its three-letter code.')).toBeOnTheScreen();
});

it('sends the pick-up time that was chosen for a car', async () => {
  fillSearchForm(carCriteria);
  const { api } = await renderApp();

  await pressAndSettle(/^Times/);
  fireEvent(await screen.findByLabelText('Pick-up time'), 'valueChange', 870);
  await pressAndSettle('Done');
  await pressAndSettle('Search cars');

  expect(getSearchRequest(api)).toMatchObject({
    kind: 'car',
    origin: 'FCO',
    startTime: '14:30',
    endTime: '10:00',
  });
});

it('requires the drop-off location of a one-way rental', async () => {
  fillSearchForm(carCriteria);
  await renderApp();

  await pressAndSettle('Same drop-off');
  await pressAndSettle('Different drop-off', 'radio');
  await pressAndSettle('Search cars');

  expect(
    screen.getByRole('button', { name: /^Drop-off.*Choose where you're dropping it off/ }),
  ).toBeOnTheScreen();
});

it("shows the server's error about a time at the times field", async () => {
  const fieldErrors = { startTime: 'That time has already passed in Rome.' };
  fillSearchForm(carCriteria);
  await renderApp({ handlers: { 'post /searches': refuseWith(422, { message: 'Invalid', fieldErrors }) } });

  await pressAndSettle('Search cars');

  expect(await screen.findByRole('button', { name: /^Times.*already passed in Rome/ })).toBeOnTheScreen();
});

it('repeats a recent hotel search while the flight form is selected', async () => {
  addRecentSearch(hotelCriteria);
  await renderApp();

  await pressAndSettle(/^Hotels in Rome/);

  expect(await screen.findByText('5 hotels')).toBeOnTheScreen();
});
