import { screen, userEvent } from '@testing-library/react-native';

import { carCriteria, memberCarResults } from '@dev/fixtures/carResults';
import { advanceTime, openScreen, renderApp } from '@dev/testing/renderApp';

import { EMPTY_CAR_FILTERS, filterCarRows, type CarFilters } from '../cars/carFilters';
import { buildCarRows, CAR_SORTS, countRentalDays } from '../cars/carRows';
import { findTopRow } from '../resultRows';

const rows = buildCarRows(memberCarResults);

async function renderDetail(itemId: string) {
  await renderApp();
  await openScreen('OfferDetail', { criteria: carCriteria, itemId });
  await advanceTime(100);
}

it.each<[Partial<CarFilters>, string[]]>([
  [{ carClasses: ['mini', 'suv'] }, ['fiat', 'tucson']],
  [{ transmissions: ['manual'] }, ['fiat']],
  [{ minSeats: 7 }, ['transit']],
  [{ supplierIds: ['sunmile'], minPrice: 200 }, ['tucson']],
  [{ hasUnlimitedMileage: true }, ['golf', 'tucson', 'tesla']],
  [{ hasFreeCancellation: true, maxPrice: 250 }, ['golf']],
])('keeps the cars that match %j', (filters, expectedIds) => {
  expect(filterCarRows(rows, { ...EMPTY_CAR_FILTERS, ...filters }).map(({ id }) => id)).toEqual(expectedIds);
});

it('prefers better terms and a better supplier to the lowest price in the best sort', () => {
  expect(findTopRow(rows, CAR_SORTS[1])?.id).toBe('golf');
});

it.each([
  ['2027-03-10T18:00', 1],
  ['2027-03-12T10:00', 2],
  ['2027-03-12T10:30', 3],
])('counts a rental from March 10, 10:00 until %s as %i days', (dropOffAt, expectedCount) => {
  expect(countRentalDays({ pickupAt: '2027-03-10T10:00', dropOffAt })).toBe(expectedCount);
});

it('shows the mileage of the selected provider', async () => {
  await renderDetail('golf');
  expect(screen.getByText('746 mi included')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('radio', { name: /^Keyhop/ }));

  expect(screen.getByText('Unlimited')).toBeOnTheScreen();
});

it('shows an unknown deposit and fuel policy as unknown', async () => {
  await renderDetail('transit');

  expect(screen.getAllByText('Ask the site')).toHaveLength(2);
});
