import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { PriceForecast } from '@/api/schema';
import { failWithTimeout, type Handlers } from '@dev/api/handlers';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { buildHistory, buyForecast, shortHistoryForecast } from '@dev/fixtures/forecasts';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

const fallenFareForecast: PriceForecast = { ...buyForecast, history: buildHistory([600, 500, 400]) };
const yesterdayForecast: PriceForecast = { ...buyForecast, history: buyForecast.history.slice(0, -1) };

async function renderScreen(
  name: 'Results' | 'Forecast',
  handler: Handlers['get /forecast'],
  criteria = flightCriteria,
) {
  const app = await renderApp({ handlers: { 'get /forecast': handler } });
  await openScreen(name, { criteria });
  await advanceTime(100);
  return app;
}

describe('banner', () => {
  it('opens the forecast', async () => {
    await renderScreen('Results', () => fallenFareForecast);

    await userEvent.press(
      await screen.findByRole('button', {
        name: 'Price forecast · Buy now · 81% confident · $100 below the 90-day average',
      }),
    );

    expect(await screen.findByRole('heading', { name: 'How our advice has done' })).toBeOnTheScreen();
  });

  it('gives a party a percentage instead of a one-adult amount', async () => {
    await renderScreen('Results', () => fallenFareForecast, {
      ...flightCriteria,
      party: { ...flightCriteria.party, adults: 2 },
    });

    expect(await screen.findByText('20% below the 90-day average')).toBeOnTheScreen();
  });

  it('retries a failed request when it is pressed', async () => {
    const { api } = await renderScreen('Results', failWithTimeout);
    const banner = await screen.findByRole('button', { name: /^Forecast unavailable/ });
    api.handlers['get /forecast'] = () => buyForecast;

    await userEvent.press(banner);

    expect(await screen.findByRole('button', { name: /^Price forecast · Buy now/ })).toBeOnTheScreen();
  });
});

describe('screen', () => {
  it('requests the searched route, dates and cabin', async () => {
    const { api } = await renderScreen('Forecast', () => buyForecast);

    expect(api.requests.find(({ route }) => route === 'get /forecast')?.query).toEqual({
      origin: 'BOS',
      destination: 'ROM',
      startDate: '2027-03-09',
      endDate: '2027-03-16',
      cabin: 'economy',
      currency: 'USD',
    });
  });

  it('explains advice to wait for a fare that is already low', async () => {
    await renderScreen('Forecast', () => ({ ...fallenFareForecast, advice: 'wait' }));

    expect(screen.getByText(/^This fare is the lowest we've seen in 90 days. Even so,/)).toBeOnTheScreen();
  });

  it('shows "Not enough data" for a short history', async () => {
    await renderScreen('Forecast', () => shortHistoryForecast);

    expect(screen.getByRole('heading', { name: 'Not enough data' })).toBeOnTheScreen();
    expect(screen.queryByText(/confident/)).toBeNull();
  });

  it('shows no track record figures before they are measured', async () => {
    await renderScreen('Forecast', () => ({ ...buyForecast, trackRecord: null }));

    expect(screen.getByText(/come from a simple rule/)).toBeOnTheScreen();
    expect(screen.queryByText('Forecasts checked')).toBeNull();
  });

  it('lets a screen reader step through the chart', async () => {
    await renderScreen('Forecast', () => fallenFareForecast);
    const chart = screen.getByRole('slider', { name: 'Lowest fares of the last 90 days' });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    expect(chart).toHaveAccessibilityValue({ text: 'Feb 28 · $500' });
  });

  it("shows today's fare once the server has recorded it", async () => {
    const { api } = await renderScreen('Forecast', () => yesterdayForecast);
    expect(screen.getByText('Lowest fare on Feb 28')).toBeOnTheScreen();
    api.handlers['get /forecast'] = () => buyForecast;

    await advanceTime(3100);

    expect(screen.getByText('Lowest fare today')).toBeOnTheScreen();
  });

  it("stops asking for today's fare after eight requests", async () => {
    const { api } = await renderScreen('Forecast', () => yesterdayForecast);

    await advanceTime(40_000);

    expect(api.requests.filter(({ route }) => route === 'get /forecast')).toHaveLength(8);
  });
});
