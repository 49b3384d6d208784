import { screen, userEvent } from '@testing-library/react-native';

import type { Handlers } from '@dev/api/handlers';
import type { InMemoryApi } from '@dev/api/inMemoryApi';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

export async function renderCheckout(handlers?: Handlers, offerId = 'tap.aerobook') {
  const { api } = await renderApp({ isSignedIn: true, handlers });
  await openScreen('Checkout', { source: { offerId } });
  await advanceTime(100);
  return api;
}

export async function pressButton(
  name: string | RegExp,
  container: Pick<typeof screen, 'getByRole'> = screen,
) {
  await userEvent.press(container.getByRole('button', { name }));
  await advanceTime(300);
}

export function listSubmissions(api: InMemoryApi) {
  return api.requests.filter(({ route }) => route === 'post /bookings');
}
