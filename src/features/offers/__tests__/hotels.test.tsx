import { screen, userEvent, within } from '@testing-library/react-native';

import { hotelCriteria, memberHotelResults } from '@dev/fixtures/hotelResults';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { EMPTY_HOTEL_FILTERS, filterHotelRows, type HotelFilters } from '../hotels/hotelFilters';
import { hotelResultKind } from '../hotels/hotelResultKind';
import { buildHotelRows, HOTEL_SORTS } from '../hotels/hotelRows';
import { findClosestOffer } from '../offerSelection';
import { findTopRow } from '../resultRows';

const rows = buildHotelRows(memberHotelResults);

async function renderResults(isSignedIn = false) {
  await renderApp({ isSignedIn });
  await openScreen('Results', { criteria: hotelCriteria });
  await advanceTime(100);
}

async function renderDetail() {
  await renderApp();
  await openScreen('OfferDetail', { criteria: hotelCriteria, itemId: 'belmora' });
  await advanceTime(100);
}

it.each<[Partial<HotelFilters>, string[]]>([
  [{ starCategories: [4, 5] }, ['verdanza', 'halcyra']],
  [{ starCategories: [2] }, ['quillon', 'residenza']],
  [{ minRating: 9 }, ['verdanza', 'halcyra']],
  [{ amenities: ['pool', 'spa'] }, ['halcyra']],
  [{ hasFreeCancellation: true }, ['belmora', 'halcyra']],
  [{ hasBreakfast: true, maxPrice: 700 }, ['verdanza']],
])('keeps the hotels that match %j', (filters, expectedIds) => {
  expect(filterHotelRows(rows, { ...EMPTY_HOTEL_FILTERS, ...filters }).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

it('puts the hotel with the highest rating first in the top rated sort', () => {
  expect(findTopRow(rows, HOTEL_SORTS[2])?.id).toBe('halcyra');
});

it('keeps the selected room after a refresh replaces the offer ids', () => {
  const suiteOffer = rows[0].offers.at(-1);
  const refreshedOffers = rows[0].offers.map(offer => ({ ...offer, id: `refreshed.${offer.id}` }));

  expect(findClosestOffer(refreshedOffers, suiteOffer, hotelResultKind.getVariantId).price).toBe('870.00');
});

it('advertises the cheapest refundable rate when free cancellation is selected', async () => {
  await renderResults();

  await userEvent.press(screen.getByRole('checkbox', { name: 'Free cancellation' }));

  expect(screen.getByRole('button', { name: /^\$648 · Casa Belmora/ })).toBeOnTheScreen();
});

it('opens a hotel with its advertised offer selected', async () => {
  await renderResults();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Free cancellation' }));

  await userEvent.press(screen.getByRole('button', { name: /Casa Belmora/ }));

  expect(await screen.findByRole('radio', { name: /^Pillowfinch · \$648/ })).toBeChecked();
});

it('measures a deal against the cheapest public price of the same room', async () => {
  await renderResults(true);

  expect(screen.getByText('Member deal · 14% off')).toBeOnTheScreen();
});

it('lists only the providers of the selected room', async () => {
  await renderDetail();

  await userEvent.press(screen.getByRole('radio', { name: /^Junior Suite/ }));

  expect(within(screen.getByLabelText('Book with')).getByRole('radio')).toHaveAccessibleName(
    /^Staywell · \$870/,
  );
});

it("shows the cancellation deadline in the hotel's local time", async () => {
  await renderDetail();

  await userEvent.press(screen.getByRole('radio', { name: /^Pillowfinch/ }));

  expect(screen.getByText('Free until Mar 8, 18:00')).toBeOnTheScreen();
});

it('says which part of the total is paid at the hotel', async () => {
  await renderDetail();

  expect(screen.getByText('$42.00 of the total')).toBeOnTheScreen();
});

it('opens the gallery at the photo that was pressed', async () => {
  await renderDetail();

  await userEvent.press(screen.getByRole('button', { name: 'Casa Belmora, photo 2 of 4' }));

  expect(await screen.findByLabelText('Photos of Casa Belmora')).toHaveTextContent(/2 of 4/);
});
