import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAccountId, SESSION_ACCOUNT_KEY, SESSION_TOKEN_KEY } from '@/api/session';
import { failWithNetworkError, neverRespond, refuseWith, type Handlers } from '@dev/api/handlers';
import type { InMemoryApi } from '@dev/api/inMemoryApi';
import { ACCOUNT } from '@dev/fixtures/account';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { fillField, pressAndSettle, signInByEmail } from '@dev/testing/accountActions';
import { advanceTime, openScreen, renderApp, TEST_SESSION_TOKEN } from '@dev/testing/renderApp';

async function renderProfile(handlers?: Handlers, isSignedIn = true) {
  const app = await renderApp({ handlers, isSignedIn });
  await openScreen('Tabs', { screen: 'Profile' });
  await advanceTime(300);
  return app;
}

function listRequests(api: InMemoryApi, route: string) {
  return api.requests.filter(request => request.route === route);
}

async function signOut() {
  await pressAndSettle('Sign out');
  await pressAndSettle('Sign out');
}

async function chooseEuro() {
  await pressAndSettle('Currency · USD');
  await pressAndSettle('Euro · EUR', 'radio');
}

it("searches in a guest's chosen currency", async () => {
  const { api } = await renderProfile({}, false);

  await chooseEuro();
  await openScreen('Results', { criteria: flightCriteria });
  await advanceTime(300);

  expect(listRequests(api, 'post /searches')[0].body).toMatchObject({ currency: 'EUR' });
});

it('saves the chosen currency to the account', async () => {
  const { api } = await renderProfile();

  await chooseEuro();

  expect(listRequests(api, 'patch /account').pop()?.body).toEqual({ currency: 'EUR' });
  expect(screen.getByRole('button', { name: 'Currency · EUR' })).toBeOnTheScreen();
});

it('keeps the currency when the change is refused', async () => {
  await renderProfile({ 'patch /account': refuseWith(503, { message: 'Briefly unavailable.' }) });

  await chooseEuro();

  expect(screen.getByText('Briefly unavailable.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Currency · USD' })).toBeOnTheScreen();
});

it("reports the phone's time zone when the account has another", async () => {
  const { api } = await renderProfile({
    'get /account': () => ({ ...ACCOUNT, timeZone: 'Antarctica/Troll' }),
  });

  expect(listRequests(api, 'patch /account')[0].body).toEqual({
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
});

it('shows the new name after saving it', async () => {
  await renderProfile();
  await pressAndSettle(/^Maya Okafor/);

  await fillField('Name', 'Maya Adeyemi');
  await pressAndSettle('Save');

  expect(screen.getByText('Maya Adeyemi')).toBeOnTheScreen();
});

it('shows that notifications are off without the permission', async () => {
  await renderProfile();

  expect(screen.getByRole('button', { name: 'Notifications · Off' })).toBeOnTheScreen();
});

it('opens the link of the export archive', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL');
  await renderProfile();

  await pressAndSettle('Download my data');

  expect(openUrl).toHaveBeenCalledWith('https://api.farewing.test/account-archives/export-token');
});

it('opens the privacy policy through the server', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderProfile();

  await pressAndSettle('Privacy policy');

  expect(openUrl).toHaveBeenCalledWith('https://api.farewing.test/privacy');
});

it('empties the keychain at sign-out', async () => {
  const { services } = await renderProfile();

  await signOut();

  expect(await services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
  expect(await services.secureStorage.getItem(SESSION_ACCOUNT_KEY)).toBeNull();
});

it("ends the server's session when the connection returns after an offline sign-out", async () => {
  const { api } = await renderProfile({ 'delete /auth/session': failWithNetworkError });
  await signOut();
  const endSession = jest.fn();

  api.handlers['delete /auth/session'] = endSession;
  await advanceTime(6_000);

  expect(endSession).toHaveBeenCalledWith(expect.objectContaining({ token: TEST_SESSION_TOKEN }));
});

it('keeps no cached query across a sign-out', async () => {
  const { api } = await renderProfile();
  expect(screen.getByRole('button', { name: 'Travellers · 2' })).toBeOnTheScreen();
  api.handlers['get /travellers'] = neverRespond;
  await signOut();

  await pressAndSettle('Sign in');
  await signInByEmail();

  expect(screen.getByRole('button', { name: /^Travellers/ })).toHaveAccessibleName('Travellers');
});

it('sends no private request as a guest during sign-out', async () => {
  const { api } = await renderProfile();

  await signOut();

  expect(listRequests(api, 'get /travellers').map(({ token }) => token)).not.toContain(null);
});

it('becomes a guest after the account is deleted', async () => {
  const { api } = await renderProfile();
  await pressAndSettle('Delete account');

  await pressAndSettle('Delete');

  expect(listRequests(api, 'delete /account')).toHaveLength(1);
  expect(getAccountId()).toBeNull();
});

it('stays signed in and says why when deletion fails', async () => {
  await renderProfile({ 'delete /account': failWithNetworkError });
  await pressAndSettle('Delete account');

  await pressAndSettle('Delete');

  expect(screen.getByText(/^We can't reach Farewing/)).toBeOnTheScreen();
  expect(getAccountId()).toBe(ACCOUNT.id);
});
