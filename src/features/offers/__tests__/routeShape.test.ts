import { guestFlightResults } from '@dev/fixtures/flightResults';
import { multiCityResults, nearbyResults } from '@dev/fixtures/multiCity';

import { getQueryLegs, isMultiCityRoute, listNearbyAirportCodes } from '../flights/routeShape';

const roundTripLegs = getQueryLegs(guestFlightResults.search);
const multiCityLegs = getQueryLegs(multiCityResults.search);

it.each([
  ['a one-way trip', false, roundTripLegs.slice(0, 1)],
  ['a round trip', false, roundTripLegs],
  ['a return from another city', true, [multiCityLegs[0], multiCityLegs[2]]],
  ['three legs', true, multiCityLegs],
])('%s is multi-city: %s', (_, expected, legs) => {
  expect(isMultiCityRoute(legs)).toBe(expected);
});

it('lists an airport outside the searched cities as nearby', () => {
  expect(listNearbyAirportCodes(nearbyResults.legs, nearbyResults.search)).toEqual(['PVD']);
});

it("lists neither a connection nor a searched city's own airport as nearby", () => {
  expect(listNearbyAirportCodes(guestFlightResults.legs, guestFlightResults.search)).toEqual([]);
});
