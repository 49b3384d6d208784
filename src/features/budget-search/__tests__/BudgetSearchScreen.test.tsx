import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { setCurrency } from '@/api/currency';
import { failWithTimeout, type Handlers } from '@dev/api/handlers';
import { budgetSearchParams, destinationFares } from '@dev/fixtures/fares';
import { openScreen, renderApp } from '@dev/testing/renderApp';

async function renderBudgetSearch(maxBudget: number, handlers?: Handlers) {
  const { api } = await renderApp({ handlers });
  await openScreen('BudgetSearch', { ...budgetSearchParams, maxBudget });
  return api;
}

it('lists a fare equal to the budget and omits one that is a cent above', async () => {
  await renderBudgetSearch(100);

  expect(await screen.findByText('Washington')).toBeOnTheScreen();
  expect(screen.queryByText('Detroit')).not.toBeOnTheScreen();
});

it("requests fares in the user's currency", async () => {
  setCurrency('JPY');

  const api = await renderBudgetSearch(100);
  await screen.findByText('2 destinations');

  expect(api.requests.find(({ route }) => route === 'get /fares/destinations')?.query).toMatchObject({
    currency: 'JPY',
  });
});

it('updates the count as the slider moves', async () => {
  await renderBudgetSearch(100);

  fireEvent(await screen.findByLabelText('Highest fare'), 'valueChange', 400);

  expect(await screen.findByText('5 destinations')).toBeOnTheScreen();
});

it('offers the cheapest trip when nothing fits the budget', async () => {
  await renderBudgetSearch(50);
  await screen.findByText('No destinations within budget');

  await userEvent.press(screen.getByRole('button', { name: 'Raise budget to $95' }));

  expect(await screen.findByText('1 destination')).toBeOnTheScreen();
});

it.each([
  ['the request fails', failWithTimeout],
  ['a site did not answer', () => ({ ...destinationFares, unansweredProviders: ['Volaro'] })],
])('offers a retry instead of an empty result when %s', async (_, handler) => {
  await renderBudgetSearch(50, { 'get /fares/destinations': handler });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('No destinations within budget')).not.toBeOnTheScreen();
});

it("searches a destination's dates when its row is tapped", async () => {
  const api = await renderBudgetSearch(100);

  await userEvent.press(await screen.findByRole('button', { name: /^Washington/ }));

  expect(api.requests.find(({ route }) => route === 'post /searches')?.body).toMatchObject({
    legs: [
      { origin: 'BOS', destination: 'DCA', date: '2027-03-09' },
      { origin: 'DCA', destination: 'BOS', date: '2027-03-16' },
    ],
  });
});

it('selects a destination from its map marker', async () => {
  await renderBudgetSearch(500);
  await screen.findByText('7 destinations');
  fireEvent(screen.getByLabelText('Map of destinations'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 320 } },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Show Rome, $455' }));

  expect(screen.getByRole('button', { name: 'Show Rome, $455' })).toBeSelected();
});
