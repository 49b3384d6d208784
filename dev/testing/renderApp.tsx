import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';

import { saveSession } from '@/api/session';
import { App } from '@/App';
import { navigationRef, type RootStackParamList } from '@/navigation/routes';

import type { Handlers } from '../api/handlers';
import { createInMemoryApi } from '../api/inMemoryApi';
import { createFakeServices } from '../device/fakeServices';
import { ACCOUNT } from '../fixtures/account';

export const TEST_SESSION_TOKEN = 'test-session-token';

interface RenderAppOptions {
  handlers?: Handlers;
  isSignedIn?: boolean;
  services?: ReturnType<typeof createFakeServices>;
}

/** Renders the whole app on the in-memory API and fake device services, and waits for the first screen. */
export async function renderApp({
  handlers,
  isSignedIn,
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  const api = createInMemoryApi(handlers);
  if (isSignedIn) {
    await saveSession(services.secureStorage, TEST_SESSION_TOKEN, ACCOUNT);
  }
  render(<App services={services} connection={api.connection} />);
  await screen.findByRole('tab', { name: 'Search' });
  return { api, services, sockets: api.sockets };
}

export async function openScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
