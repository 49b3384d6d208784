import { findNearestIndex, getPriceDomain, getTimeDomain, projectPoints } from '../geometry';
import { listDateLabels } from '../labels';

function buildPoints(...prices: number[]) {
  return prices.map((price, index) => ({ date: `2027-02-0${index + 1}`, price }));
}

it('rounds the price axis outwards', () => {
  expect(getPriceDomain(buildPoints(489, 631))).toEqual([480, 640]);
});

it('centres a constant price on the price axis', () => {
  expect(getPriceDomain(buildPoints(200, 200))).toEqual([199, 201]);
});

it('positions points by date, so that missing days keep their width', () => {
  const points = [...buildPoints(100, 150), { date: '2027-02-11', price: 200 }];

  const positions = projectPoints(
    points,
    { domain: getTimeDomain(points), range: [0, 100] },
    { domain: [100, 200], range: [50, 0] },
  );

  expect(positions).toEqual([
    { x: 0, y: 50 },
    { x: 10, y: 25 },
    { x: 100, y: 0 },
  ]);
});

it('positions a single point at the end of the time axis', () => {
  const points = buildPoints(100);

  const positions = projectPoints(
    points,
    { domain: getTimeDomain(points), range: [0, 100] },
    { domain: getPriceDomain(points), range: [50, 0] },
  );

  expect(positions).toEqual([{ x: 100, y: 25 }]);
});

it('selects the last point for a drag past the end', () => {
  expect(
    findNearestIndex(
      [
        { x: 0, y: 0 },
        { x: 100, y: 0 },
      ],
      400,
    ),
  ).toBe(1);
});

it('labels each date once on a short time axis', () => {
  expect(listDateLabels(getTimeDomain(buildPoints(100, 150)), 4)).toEqual(['Feb 1', 'Feb 2']);
});
