import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { setCurrency } from '@/api/currency';
import { failWithTimeout, type Handlers } from '@dev/api/handlers';
import { budgetSearchParams, destinationFares } from '@dev/fixtures/fares';
import { meetUpParams, meetUpResult } from '@dev/fixtures/meetUp';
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

it('shows the stops and duration of the outbound flights', async () => {
  await renderBudgetSearch(100);

  expect(await screen.findByText('Mar 9 – 16 · Nonstop · 1h 45m')).toBeOnTheScreen();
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

describe('meet-up search', () => {
  it('lists a destination whose total is above the budget per person', async () => {
    await renderApp();
    await openScreen('BudgetSearch', meetUpParams);

    expect(
      await screen.findByRole('button', { name: /^Dublin.*\$945 · total for 3 · \$412 from Boston/ }),
    ).toBeOnTheScreen();
  });

  it("searches a friend's flights for one adult on the common dates", async () => {
    const { api } = await renderApp();
    await openScreen('BudgetSearch', { ...meetUpParams, party: { ...meetUpParams.party, adults: 2 } });

    await userEvent.press(await screen.findByRole('button', { name: /^Lisbon/ }));
    await userEvent.press(await screen.findByRole('button', { name: /^\$164 from Frankfurt/ }));

    expect(api.requests.find(({ route }) => route === 'post /searches')?.body).toMatchObject({
      passengers: 1,
      legs: [
        { origin: 'FRA', destination: 'LIS', date: '2027-03-10' },
        { origin: 'LIS', destination: 'FRA', date: '2027-03-17' },
      ],
    });
  });

  it('becomes a Budget Search from the one origin that remains', async () => {
    await renderApp();
    await openScreen('BudgetSearch', meetUpParams);

    await userEvent.press(await screen.findByRole('button', { name: 'Remove Boston' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Remove New York' }));

    expect(await screen.findByText('Anywhere from Frankfurt')).toBeOnTheScreen();
  });

  it('offers to drop a budget that nothing fits', async () => {
    await renderApp({
      handlers: {
        'get /fares/meet-up': ({ query }) =>
          query.maxBudget ? { ...meetUpResult, fares: [] } : meetUpResult,
      },
    });
    await openScreen('BudgetSearch', meetUpParams);

    await userEvent.press(await screen.findByRole('button', { name: 'Show any price' }));

    expect(await screen.findByText('3 destinations')).toBeOnTheScreen();
  });
});
