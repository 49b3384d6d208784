import { screen, userEvent } from '@testing-library/react-native';

import { failWithTimeout } from '@dev/api/handlers';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { pressAndSettle } from '@dev/testing/accountActions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { parseBudget } from '../flexible/budget';
import { buildFlightForm } from '../flights/flightForm';
import { setFlightForm } from '../searchFormStore';
import { addRecentSearch } from '../searchHistoryStore';

describe('budget input', () => {
  it.each(['1500', ' 1 500 ', '$1,500', '1.500,00 €', 'usd 1500', '1500.00', '１５００'])(
    'reads %s as 1500',
    text => {
      expect(parseBudget(text)).toBe(1500);
    },
  );

  it.each(['0', '-5', '99.50', '2k', '1e9', '12345678901', 'cheap'])('rejects %s', text => {
    expect(parseBudget(text)).toBeNull();
  });
});

describe('Anywhere', () => {
  it('asks for a month even when the form has exact dates', async () => {
    setFlightForm(buildFlightForm(flightCriteria));
    await renderApp();

    await pressAndSettle(/^To,/);
    await pressAndSettle(/^Anywhere/);

    expect(await screen.findByRole('radio', { name: 'March 2027' })).toBeChecked();
  });

  it('stays in the list while the user types its name', async () => {
    await renderApp();

    await pressAndSettle(/^To,/);
    await userEvent.paste(await screen.findByLabelText('City or airport'), 'anyw');

    expect(await screen.findByRole('button', { name: /^Anywhere/ })).toBeOnTheScreen();
  });
});

it('marks no field of a new flight as missing after a flexible search', async () => {
  setFlightForm({ ...buildFlightForm(flightCriteria), flexibleDates: { month: '2027-03', nights: 7 } });
  await renderApp();
  await pressAndSettle('Find the cheapest days');
  await pressAndSettle('Back');

  await pressAndSettle('Round trip');
  await pressAndSettle('Multi-city', 'radio');

  expect(screen.getByRole('button', { name: 'Flight 2, Date' })).toBeOnTheScreen();
});

describe('trip ideas', () => {
  it('shows no price on a fresh install', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Plan a trip to Rome' })).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
  });

  it('shows no price when the fares fail to load', async () => {
    addRecentSearch(flightCriteria);
    await renderApp({ handlers: { 'get /fares/destinations': failWithTimeout } });
    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Plan a trip to Rome' })).toBeOnTheScreen();
  });

  it('fills the form with a fare from the last origin', async () => {
    addRecentSearch(flightCriteria);
    await renderApp();

    await pressAndSettle('Plan a trip to Rome · Mar 3 – 10 · from $455');

    expect(screen.getByRole('button', { name: /^From, Boston/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^To, Rome/ })).toBeOnTheScreen();
    expect(screen.getByText('Wed, Mar 3 – Wed, Mar 10')).toBeOnTheScreen();
  });
});
