import { screen, userEvent } from '@testing-library/react-native';

import { flightCriteria } from '@dev/fixtures/flightResults';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

async function renderOfferDetail(itemId: string) {
  await renderApp();
  await openScreen('OfferDetail', { criteria: flightCriteria, itemId });
  await advanceTime(100);
}

it('shows the layover between two flights', async () => {
  await renderOfferDetail('tap');

  expect(screen.getByText(/^1h 55m layover/)).toBeOnTheScreen();
});

it('names the operating carrier of a codeshare', async () => {
  await renderOfferDetail('united');

  expect(screen.getByText('Operated by Lufthansa')).toBeOnTheScreen();
});

it('expands the return leg on request', async () => {
  await renderOfferDetail('tap');

  await userEvent.press(screen.getByRole('button', { name: /^Rome to Boston/ }));

  expect(screen.getByText(/^TP 839/)).toBeOnTheScreen();
});

it('says when a provider charges in another currency', async () => {
  await renderOfferDetail('tap');

  expect(screen.getByRole('radio', { name: /^Maplewing/ })).toHaveTextContent(/charged as CA\$700\.00/);
});

it('shows the fare rules of the selected provider', async () => {
  await renderOfferDetail('tap');

  await userEvent.press(screen.getByRole('radio', { name: /^Farefinch/ }));

  expect(screen.getByText('For a fee')).toBeOnTheScreen();
});

it('says that the total excludes an unknown bag fee', async () => {
  await renderOfferDetail('united');

  expect(screen.getByText('Total with taxes, before bag fees')).toBeOnTheScreen();
});

it('says so when the itinerary is no longer in the results', async () => {
  await renderOfferDetail('withdrawn');

  expect(screen.getByText('This offer is no longer available')).toBeOnTheScreen();
});
