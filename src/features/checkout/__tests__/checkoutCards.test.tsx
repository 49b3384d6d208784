import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { CARD_ENTRY_URL, createCheckoutHandlers } from '@dev/api/checkoutHandlers';
import { buildInAppBooking, TEST_CARD_NUMBER } from '@dev/fixtures/checkout';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { listSubmissions, pressButton, renderCheckout } from './checkoutActions';

async function addCard() {
  await pressButton(/^Add card/);
  fireEvent.changeText(screen.getByLabelText('Card number'), TEST_CARD_NUMBER);
  fireEvent.changeText(screen.getByLabelText('Expiry'), '829');
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  fireEvent.changeText(screen.getByLabelText('Name on card'), 'Maya Okafor');
  await pressButton('Save card');
}

it('selects a card that is added during checkout', async () => {
  await renderCheckout(createCheckoutHandlers([]));

  await addCard();

  expect(screen.getByText('Visa ···· 4242')).toBeOnTheScreen();
});

it('sends a new card only to the processor, without the session token', async () => {
  const api = await renderCheckout(createCheckoutHandlers([]));

  await addCard();

  expect(api.requests.filter(request => JSON.stringify(request).includes(TEST_CARD_NUMBER))).toMatchObject([
    { route: `post ${CARD_ENTRY_URL}`, token: null, body: { expMonth: 8, expYear: 2029 } },
  ]);
});

it('pays with the card that the user changes to', async () => {
  const api = await renderCheckout();

  await pressButton(/^Visa.*Change$/);
  await userEvent.press(screen.getByRole('radio', { name: /^Mastercard/ }));
  await advanceTime(300);
  await pressButton('Pay $461.00');

  expect(listSubmissions(api)).toMatchObject([{ body: { cardId: 'card-mastercard' } }]);
});

it('pays with another card under a new key after a decline', async () => {
  const api = await renderCheckout({
    'get /bookings/{bookingId}': () => buildInAppBooking({ status: 'failed', failureReason: 'cardDeclined' }),
  });
  await pressButton('Pay $461.00');

  await pressButton('Use another card');
  await userEvent.press(screen.getByRole('radio', { name: /^Mastercard/ }));
  await advanceTime(300);
  await pressButton('Pay $461.00');

  expect(listSubmissions(api)[1]).toMatchObject({
    header: { 'Idempotency-Key': 'quote-3' },
    body: { cardId: 'card-mastercard' },
  });
});

it('removes a saved card after a confirmation', async () => {
  await renderApp({ isSignedIn: true });
  await openScreen('Cards');
  await advanceTime(100);

  await pressButton('Remove Visa ···· 4242');
  await pressButton('Remove');

  expect(screen.getAllByText(/····/).map(text => text.props.children)).toEqual([
    'Mastercard ····\u00A04444',
    'Amex ····\u00A00005',
  ]);
});
