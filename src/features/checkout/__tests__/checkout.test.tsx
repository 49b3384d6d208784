import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { navigationRef } from '@/navigation/routes';
import { failWithTimeout, refuseWith } from '@dev/api/handlers';
import { buildInAppBooking, buildPrice, buildQuote, handOffQuote } from '@dev/fixtures/checkout';
import { flightCriteria } from '@dev/fixtures/flightResults';
import { flightSnapshot } from '@dev/fixtures/offerSnapshots';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { listSubmissions, pressButton, renderCheckout } from './checkoutActions';

const higherQuote = buildQuote({ id: 'quote-higher', price: buildPrice(484) });

function getPriceDialog() {
  return within(screen.getByLabelText('The price has changed'));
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
