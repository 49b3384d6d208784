import { buildFlightFare, buildFlightOffer, guestFlightResults } from '@dev/fixtures/flightResults';

import { EMPTY_FLIGHT_FILTERS, filterFlightRows, type FlightFilters } from '../flights/flightFilters';
import { buildFlightRows, FLIGHT_SORTS } from '../flights/flightRows';
import { countActiveFilters } from '../resultFilters';
import { CHEAPEST_SORT, sortRows } from '../resultRows';

const rows = sortRows(buildFlightRows(guestFlightResults), CHEAPEST_SORT);

it('groups the offers of one itinerary into one row, cheapest first', () => {
  expect(rows[0].offers.map(offer => offer.price)).toEqual(['489.00', '503.00', '511.00']);
});

it('advertises a complete price before a lower one with an unknown bag fee', () => {
  const offers = [
    buildFlightOffer('tap', 'roamkite', '450.00', { payload: buildFlightFare({ bagFee: null }) }),
    buildFlightOffer('tap', 'jetway', '489.00'),
  ];

  expect(buildFlightRows({ ...guestFlightResults, offers })[0].price).toBe(489);
});

it('compares prices as numbers instead of strings', () => {
  const offers = [buildFlightOffer('tap', 'jetway', '1095.00'), buildFlightOffer('ita', 'jetway', '980.00')];

  expect(sortRows(buildFlightRows({ ...guestFlightResults, offers }), CHEAPEST_SORT)[0].id).toBe('ita');
});

it.each([
  ['cheapest', 'tap'],
  ['best', 'ita'],
  ['fastest', 'delta'],
])('puts the %s itinerary first', (sortId, expectedId) => {
  expect(
    sortRows(
      rows,
      FLIGHT_SORTS.find(sort => sort.id === sortId)!,
    )[0].id,
  ).toBe(expectedId);
});

it.each<[string, Partial<FlightFilters>, string[]]>([
  ['the leg with the most stops', { stopCategories: [2] }, ['united']],
  ['several stop counts', { stopCategories: [0, 1] }, ['tap', 'aerLingus', 'ita', 'delta']],
  ['every airline of an itinerary', { airlineCodes: ['TP', 'UA'] }, ['tap']],
  ['the local departure time of the first leg', { departureWindows: [['evening']] }, ['tap', 'delta']],
  ['the local departure time of the second leg', { departureWindows: [[], ['day']] }, ['delta']],
  ['an amenity on each leg', { amenities: ['wifi'] }, ['tap', 'ita', 'delta', 'united']],
  ['an inclusive price range', { minPrice: 517, maxPrice: 562 }, ['aerLingus', 'ita']],
  ['the duration of the longest leg', { maxLegMinutes: 555 }, ['delta']],
])('filters by %s', (_, filters, expectedIds) => {
  expect(filterFlightRows(rows, { ...EMPTY_FLIGHT_FILTERS, ...filters }).map(row => row.id)).toEqual(
    expectedIds,
  );
});

it('counts a price range as one active filter', () => {
  expect(countActiveFilters({ ...EMPTY_FLIGHT_FILTERS, minPrice: 100, maxPrice: 200 })).toBe(1);
});
