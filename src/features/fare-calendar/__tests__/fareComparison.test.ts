import { formatCellPrices } from '../cellPrices';
import { computeSaving, getFareLevel } from '../fareComparison';

function buildFares(...prices: number[]) {
  return prices.map((price, index) => ({
    departureDate: `2027-03-0${index + 1}`,
    returnDate: null,
    price: String(price),
  }));
}

it('marks the cheapest and the most expensive days', () => {
  const fares = buildFares(100, 150, 190, 200, 210, 250, 300, 310, 320);

  expect([fares[0], fares[4], fares[8]].map(fare => getFareLevel(fare, fares))).toEqual([
    'low',
    'typical',
    'high',
  ]);
});

it('marks no day in a month of nearly equal fares', () => {
  const fares = buildFares(499, 500, 501);

  expect(fares.map(fare => getFareLevel(fare, fares))).toEqual(['typical', 'typical', 'typical']);
});

it('compares with the median when the searched date is in another month', () => {
  expect(computeSaving(buildFares(100, 160, 900), '2027-04-09')).toEqual({ amount: 60 });
});

it.each([
  [455, 'USD', 6, '$455'],
  [1250, 'USD', 4, '1250'],
  [75_800, 'JPY', 4, '76k'],
  [1_210_000, 'KRW', 6, '1.3M'],
])('fits %d %s into %d characters as %s', (price, currency, maxLength, expectedLabel) => {
  expect(formatCellPrices([price], currency, maxLength).labels).toEqual([expectedLabel]);
});
