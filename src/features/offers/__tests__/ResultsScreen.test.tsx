import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { setCurrency } from '@/api/currency';
import type { OfferPage } from '@/api/schema';
import { failWithNetworkError } from '@dev/api/handlers';
import {
  buildFlightOffer,
  buildProviderStatuses,
  flightCriteria,
  guestFlightResults,
} from '@dev/fixtures/flightResults';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import type { FlightCard } from '../flights/FlightCard';
import { flightResultKind } from '../flights/flightResultKind';

async function renderResults(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openScreen('Results', { criteria: flightCriteria });
  await advanceTime(100);
  return app;
}

/** Renders six providers' results, and returns a function that delivers a cheaper offer from the last two. */
async function renderPartialResults() {
  const firstPage: OfferPage = {
    ...guestFlightResults,
    cursor: 6,
    isComplete: false,
    providers: buildProviderStatuses(6),
  };
  const lastPage: OfferPage = {
    ...guestFlightResults,
    offers: [buildFlightOffer('delta', 'roamkite', '399.00')],
  };
  let resolveLastPage: (page: OfferPage) => void;
  const lastPagePromise = new Promise<OfferPage>(resolve => (resolveLastPage = resolve));
  await renderResults({
    handlers: { 'get /offers': ({ query }) => (query.cursor === 6 ? lastPagePromise : firstPage) },
  });

  return async function deliverLastPage() {
    resolveLastPage(lastPage);
    await advanceTime(100);
  };
}

function queryRow(price: string) {
  return screen.queryByRole('button', { name: new RegExp(`^\\${price} ·`) });
}

function scrollResultList(offset: number) {
  const size = { width: 400, height: 900 };
  fireEvent.scroll(queryRow('$489')!, {
    nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize: size, layoutMeasurement: size },
  });
}

it('shows the first results while other sites are pending', async () => {
  await renderPartialResults();

  expect(screen.getByText(/6 of 8 sites checked/)).toBeOnTheScreen();
  expect(queryRow('$489')).toBeOnTheScreen();
});

it('adds arriving results while the list is at rest', async () => {
  const deliverLastPage = await renderPartialResults();

  await deliverLastPage();

  expect(queryRow('$399')).toBeOnTheScreen();
});

it('does not change the rows during a touch', async () => {
  const deliverLastPage = await renderPartialResults();
  fireEvent(screen.getByTestId('result-list'), 'touchStart');

  await deliverLastPage();

  expect(screen.getByText(/8 of 8 sites checked/)).toBeOnTheScreen();
  expect(queryRow('$399')).not.toBeOnTheScreen();
});

it('keeps arriving results behind a button while the list is scrolled', async () => {
  const deliverLastPage = await renderPartialResults();
  scrollResultList(120);
  await deliverLastPage();
  expect(queryRow('$399')).not.toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'New results · from $399' }));

  expect(queryRow('$399')).toBeOnTheScreen();
});

it('updates the count when the nonstop filter is selected', async () => {
  await renderResults();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Nonstop' }));

  expect(screen.getByText('2 flights')).toBeOnTheScreen();
});

it('applies a filter at once while the list is scrolled', async () => {
  await renderResults();
  scrollResultList(120);

  await userEvent.press(screen.getByRole('checkbox', { name: 'Nonstop' }));

  expect(queryRow('$489')).not.toBeOnTheScreen();
});

it("recomputes the sheet's from-prices for the other selected filters", async () => {
  await renderResults();
  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Delta · $618' }));

  expect(screen.getByRole('checkbox', { name: 'Nonstop · from $618' })).toBeOnTheScreen();
});

it('drops a price filter when the currency changes', async () => {
  await renderResults();
  await userEvent.press(screen.getByRole('button', { name: 'Filters' }));
  fireEvent(await screen.findByLabelText('Maximum price'), 'valueChange', 500);

  act(() => setCurrency('JPY'));

  expect(await screen.findByText('5 flights')).toBeOnTheScreen();
});

it('opens sign-in from the locked deals of a guest', async () => {
  await renderResults();

  await userEvent.press(screen.getByRole('button', { name: /^2 member deals/ }));

  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('marks the deals of a member', async () => {
  await renderResults({ isSignedIn: true });

  expect(queryRow('$461')).toHaveTextContent(/App only/);
  expect(queryRow('$506')).toHaveTextContent(/Member deal/);
});

it('names the site that did not answer', async () => {
  const page = { ...guestFlightResults, providers: buildProviderStatuses(7, 'timedOut') };

  await renderResults({ handlers: { 'get /offers': () => page } });

  expect(screen.getByText("Roamkite didn't answer")).toBeOnTheScreen();
});

it('opens the fare calendar from a flight search without offers', async () => {
  await renderResults({ handlers: { 'get /offers': () => ({ ...guestFlightResults, offers: [] }) } });

  await userEvent.press(screen.getByRole('button', { name: 'See other dates' }));

  expect(await screen.findByRole('heading', { name: 'Cheapest days' })).toBeOnTheScreen();
});

it('searches again from the prompt that appears after 15 minutes', async () => {
  const { api } = await renderResults();
  jest.setSystemTime(Date.parse('2027-03-01T15:55:00Z'));
  await advanceTime(15_000);

  await userEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(api.requests.filter(({ route }) => route === 'post /searches')).toHaveLength(2);
});

it('shows the offline banner when the server is unreachable', async () => {
  await renderResults({ handlers: { 'post /searches': failWithNetworkError } });

  expect(screen.getByText('Offline — showing last known data')).toBeOnTheScreen();
});

it('loads the results by itself once the server is reachable again', async () => {
  const { api } = await renderResults({ handlers: { 'post /searches': failWithNetworkError } });
  await advanceTime(2_000);
  api.handlers['post /searches'] = () => guestFlightResults.search;

  await advanceTime(5_000);

  expect(await screen.findByText('5 flights')).toBeOnTheScreen();
});

describe('row renders', () => {
  let rowCardSpy: jest.SpyInstance;

  beforeEach(() => {
    rowCardSpy = jest.spyOn(flightResultKind as { RowCard: typeof FlightCard }, 'RowCard');
  });
  afterEach(() => rowCardSpy.mockRestore());

  function listRenderedRowIds() {
    return rowCardSpy.mock.calls.map(([{ row }]) => row.id);
  }

  it('renders only the row that an arriving page changes', async () => {
    const deliverLastPage = await renderPartialResults();
    rowCardSpy.mockClear();

    await deliverLastPage();

    expect(listRenderedRowIds()).toEqual(['delta']);
  });

  it('does not render a row that a filter keeps', async () => {
    await renderResults();
    rowCardSpy.mockClear();

    await userEvent.press(screen.getByRole('checkbox', { name: 'Nonstop' }));

    expect(listRenderedRowIds()).toEqual([]);
  });
});
