import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { navigationRef } from '@/navigation/routes';
import { CARD_ENTRY_URL, createCheckoutHandlers } from '@dev/api/checkoutHandlers';
import { failWithTimeout, refuseWith, type Handlers } from '@dev/api/handlers';
import type { InMemoryApi } from '@dev/api/inMemoryApi';
import {
  buildInAppBooking,
  buildPrice,
  buildQuote,
  handOffQuote,
  TEST_CARD_NUMBER,
} from '@dev/fixtures/checkout';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { flightSnapshot } from '@dev/fixtures/offerSnapshots';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

const higherQuote = buildQuote({ id: 'quote-higher', price: buildPrice(484) });

async function renderCheckout(handlers?: Handlers, offerId = 'tap.aerobook') {
  const { api } = await renderApp({ isSignedIn: true, handlers });
  await openScreen('Checkout', { source: { offerId } });
  await advanceTime(100);
  return api;
}

async function pressButton(name: string | RegExp, container: Pick<typeof screen, 'getByRole'> = screen) {
  await userEvent.press(container.getByRole('button', { name }));
  await advanceTime(300);
}

function getPriceDialog() {
  return within(screen.getByLabelText('The price has changed'));
}

function listSubmissions(api: InMemoryApi) {
  return api.requests.filter(({ route }) => route === 'post /bookings');
}

it('polls a pending booking until it is confirmed', async () => {
  const api = await renderCheckout({
    'get /bookings/{bookingId}': () => buildInAppBooking({ status: 'pending' }),
  });

  await pressButton('Pay $461.00');
  expect(screen.getByText('Booking with Aerobook')).toBeOnTheScreen();
  api.handlers['get /bookings/{bookingId}'] = () => buildInAppBooking();
  await advanceTime(2000);

  expect(screen.getByText('K7QX2M')).toBeOnTheScreen();
});

it('books with the saved traveller and card in one tap', async () => {
  const api = await renderCheckout();

  await pressButton('Pay $461.00');

  expect(listSubmissions(api)).toMatchObject([
    {
      body: {
        quoteId: 'quote-2',
        confirmedTotal: '461.00',
        travellerIds: ['traveller-maya'],
        cardId: 'card-visa',
      },
    },
  ]);
});

it('shows the return flight before payment', async () => {
  await renderCheckout();

  expect(screen.getByText('14:35')).toBeOnTheScreen();
});

it('marks a self-transfer before payment', async () => {
  const legs = flightSnapshot.legs.map(leg => ({
    ...leg,
    flights: leg.flights.map(flight => ({ ...flight, isSelfTransfer: true })),
  }));

  await renderCheckout({
    'post /bookings/quote': () => buildQuote({ snapshot: { ...flightSnapshot, legs } }),
  });

  expect(screen.getByText('Self-transfer')).toBeOnTheScreen();
});

it('scrolls to the contact details when the server refuses the phone number', async () => {
  const fieldErrors = { 'contact.phone': 'Add the country code.' };
  await renderCheckout({ 'post /bookings': refuseWith(422, { message: 'Invalid', fieldErrors }) });
  const scrollToEnd = jest.mocked(ScrollView.prototype.scrollToEnd).mockClear();

  await pressButton('Pay $461.00');

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

it('submits once when Pay is tapped twice', async () => {
  const api = await renderCheckout();
  const payButton = screen.getByRole('button', { name: 'Pay $461.00' });

  fireEvent.press(payButton);
  fireEvent.press(payButton);
  await advanceTime(300);

  expect(listSubmissions(api)).toHaveLength(1);
});

it('asks again, and submits nothing, after a changed price was refused', async () => {
  const api = await renderCheckout();
  api.handlers['post /bookings/quote'] = () => higherQuote;

  await pressButton('Pay $461.00');
  await pressButton('Go back');
  await pressButton('Pay $484.00');

  expect(screen.getByLabelText('Was $461.00, now $484.00')).toBeOnTheScreen();
  expect(listSubmissions(api)).toEqual([]);
});

it('asks again when a confirmed quote has expired and the price has moved', async () => {
  const api = await renderCheckout({ 'post /bookings/quote': () => higherQuote });
  await pressButton('Pay $484.00');
  api.handlers['post /bookings'] = refuseWith(409, { code: 'quote_expired', message: 'Expired' });
  api.handlers['post /bookings/quote'] = () => buildQuote({ price: buildPrice(520) });

  await pressButton('Pay $484.00', getPriceDialog());

  expect(screen.getByLabelText('Was $484.00, now $520.00')).toBeOnTheScreen();
  expect(listSubmissions(api)).toMatchObject([{ body: { confirmedTotal: '484.00' } }]);
});

it('repeats the same request with the same key after a timeout', async () => {
  const api = await renderCheckout({ 'post /bookings': failWithTimeout });

  await pressButton('Pay $461.00');
  expect(screen.getByText(/you can't be charged twice/)).toBeOnTheScreen();
  await pressButton('Pay $461.00');

  const expected = { header: { 'Idempotency-Key': 'quote-1' }, body: { quoteId: 'quote-2' } };
  expect(listSubmissions(api)).toMatchObject([expected, expected]);
});

it('submits nothing when the user goes back while the price is being checked', async () => {
  const api = await renderCheckout();
  api.handlers['post /bookings/quote'] = () =>
    new Promise(resolve => setTimeout(() => resolve(buildQuote()), 3000));

  await pressButton('Pay $461.00');
  await pressButton('Back');
  await advanceTime(3000);

  expect(listSubmissions(api)).toEqual([]);
});

it('does not pay for an international flight without a passport', async () => {
  const api = await renderCheckout();

  await pressButton(/^Maya Okafor/);
  await userEvent.press(screen.getByRole('radio', { name: /^Jonah Okafor/ }));
  await pressButton('Pay $461.00');

  expect(screen.getAllByText('Add a passport for Jonah. International flights need one.')).toHaveLength(2);
  expect(listSubmissions(api)).toEqual([]);
});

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

it('leads from a sold-out offer to a new search', async () => {
  const api = await renderCheckout();
  api.handlers['post /bookings/quote'] = refuseWith(409, { code: 'offer_sold_out', message: 'Sold out' });

  await pressButton('Pay $461.00');
  await pressButton('See current prices');

  expect(api.requests.filter(({ route }) => route === 'post /searches')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Filters' })).toBeOnTheScreen();
});

it("shows a changed price before it opens the provider's site", async () => {
  const api = await renderCheckout({}, 'tap.farefinch');
  api.handlers['post /bookings/quote'] = () => ({ ...handOffQuote, price: buildPrice(890) });

  await pressButton('Continue to Farefinch');
  expect(screen.queryByText('farefinch.example')).toBeNull();
  await pressButton('Continue', getPriceDialog());

  expect(screen.getByText('farefinch.example')).toBeOnTheScreen();
});

it("asks about the booking on return from the provider's site", async () => {
  await renderCheckout({ 'post /bookings/quote': () => handOffQuote }, 'tap.farefinch');

  await pressButton('Continue to Farefinch');
  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Did you book with Farefinch?')).toBeOnTheScreen();
});

it('closes an open popup when another screen opens', async () => {
  await renderCheckout();
  await pressButton(/^Maya Okafor/);

  await openScreen('Inbox');
  await advanceTime(1000);

  expect(screen.queryByRole('radio', { name: /^Jonah Okafor/ })).toBeNull();
});

it('returns to a booking that was pending when the app was closed', async () => {
  const booking = buildInAppBooking({ status: 'pending' });
  await renderApp({
    isSignedIn: true,
    handlers: {
      'get /bookings/pending': () => new Promise(resolve => setTimeout(() => resolve([booking]), 1000)),
      'get /bookings/{bookingId}': () => booking,
    },
  });

  await advanceTime(1100);

  expect(await screen.findByText('Booking with Aerobook')).toBeOnTheScreen();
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

async function renderOfferDetail() {
  const accuracy = { providerCode: 'farefinch', heldPercent: 84, offerCount: 60 };
  await renderApp({ handlers: { 'get /providers/price-accuracy': () => [accuracy] } });
  await openScreen('OfferDetail', { criteria: flightCriteria, itemId: 'tap' });
  await advanceTime(100);
}

it('shows how often the price held only for providers with enough quotes', async () => {
  await renderOfferDetail();

  expect(screen.getByRole('radio', { name: /Price held/ })).toHaveTextContent(
    /^Farefinch.*Price held in 84%/,
  );
});

it('asks a guest who books to sign in, with the checkout behind it', async () => {
  await renderOfferDetail();

  await pressButton(/^Book/);
  await pressButton('Back');

  expect(screen.getByText('Sign in to book')).toBeOnTheScreen();
});
