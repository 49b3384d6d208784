import { screen } from '@testing-library/react-native';

import { setCurrency } from '@/api/currency';
import { getAccountId, getSessionToken, SESSION_TOKEN_KEY } from '@/api/session';
import { NEW_SESSION_TOKEN } from '@dev/api/accountHandlers';
import { failWithNetworkError, refuseWith } from '@dev/api/handlers';
import { APPLE_CREDENTIAL } from '@dev/device/fakeAppleSignIn';
import { createFakeServices } from '@dev/device/fakeServices';
import { ACCOUNT } from '@dev/fixtures/account';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { fillField, pressAndSettle, requestSignInCode, signInByEmail } from '@dev/testing/accountActions';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { fillSearchForm, useSearchFormStore } from '../../search/searchFormStore';
import { addRecentSearch, useSearchHistoryStore } from '../../search/searchHistoryStore';

async function renderSignIn(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openScreen('SignIn');
  return app;
}

it('stores the token in the keychain once the sixth digit is entered', async () => {
  const { services } = await renderSignIn();

  await signInByEmail();

  expect(await services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBe(NEW_SESSION_TOKEN);
});

it('explains a wrong code', async () => {
  await renderSignIn();
  await requestSignInCode();

  await fillField('6-digit code', '000000');

  expect(await screen.findByText("That code isn't right. Check the latest e-mail.")).toBeOnTheScreen();
});

it('offers a new code after 30 seconds', async () => {
  const { api } = await renderSignIn();
  await requestSignInCode();
  expect(screen.queryByText('Send a new code')).toBeNull();

  await advanceTime(31_000);
  await pressAndSettle('Send a new code');

  expect(api.requests.filter(({ route }) => route === 'post /auth/email/code')).toHaveLength(2);
});

it('keeps the address when the code cannot be requested', async () => {
  await renderSignIn({ handlers: { 'post /auth/email/code': failWithNetworkError } });

  await requestSignInCode('maya@example.com');

  expect(screen.getByText(/^We can't reach Farewing/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('maya@example.com');
});

it("sends Apple's credential with the guest's currency", async () => {
  setCurrency('EUR');
  const { api } = await renderSignIn();

  await pressAndSettle('Continue with Apple');

  expect(api.requests.find(({ route }) => route === 'post /auth/apple')?.body).toEqual({
    ...APPLE_CREDENTIAL,
    currency: 'EUR',
  });
});

it("sends nothing when Apple's sheet is cancelled", async () => {
  const services = createFakeServices();
  services.appleSignIn.requestCredential = async () => null;
  const { api } = await renderSignIn({ services });

  await pressAndSettle('Continue with Apple');

  expect(api.requests.map(({ route }) => route)).not.toContain('post /auth/apple');
});

it('returns to the results with the deals revealed', async () => {
  await renderApp();
  await openScreen('Results', { criteria: flightCriteria });
  await pressAndSettle(/member deals? on this search/);

  await pressAndSettle('Continue with Apple');

  expect(await screen.findAllByText(/^(App only|Member deal)$/)).not.toHaveLength(0);
});

describe('after a 401', () => {
  async function renderExpiredSession(nextAccount = ACCOUNT) {
    addRecentSearch(flightCriteria);
    const { api } = await renderApp({
      isSignedIn: true,
      handlers: {
        'get /travellers': refuseWith(401, { message: 'Your session has ended.' }),
        'post /auth/email': () => ({ token: NEW_SESSION_TOKEN, account: nextAccount }),
      },
    });
    await openScreen('Travellers');
    await screen.findByRole('heading', { name: 'Sign in' });
    api.handlers['get /travellers'] = () => [];
    api.handlers['get /account'] = () => nextAccount;
  }

  it('keeps the account without its token', async () => {
    await renderExpiredSession();

    expect([getAccountId(), getSessionToken()]).toEqual([ACCOUNT.id, null]);
  });

  it('keeps the data when the same account signs in', async () => {
    await renderExpiredSession();

    await signInByEmail();

    expect(getSessionToken()).toBe(NEW_SESSION_TOKEN);
    expect(useSearchHistoryStore.getState().recentSearches).toHaveLength(1);
  });

  it('removes the data when another account signs in', async () => {
    await renderExpiredSession({ ...ACCOUNT, id: 'other-account' });

    await signInByEmail('other@example.com');

    expect(getAccountId()).toBe('other-account');
    expect(useSearchHistoryStore.getState().recentSearches).toHaveLength(0);
  });

  it('empties the search form when another account signs in', async () => {
    fillSearchForm(flightCriteria);
    await renderExpiredSession({ ...ACCOUNT, id: 'other-account' });

    await signInByEmail('other@example.com');

    expect(useSearchFormStore.getState().flightForm.origin).toBeNull();
  });
});
