import type { SegmentLocation } from '@/api/schema';
import { buildFlightStatus } from '@dev/fixtures/flightStatuses';
import { LOCATIONS } from '@dev/fixtures/locations';
import { connectingFlight, outboundFlight } from '@dev/fixtures/trips';

import { findLayovers } from '../timeline/layovers';

function buildLocation(city: string, lat: number | null, lon: number | null) {
  return { ...outboundFlight.endLocation, city, lat, lon };
}

const newark = buildLocation('Newark', 40.69, -74.18);
const newYork = buildLocation('New York', 40.64, -73.78);

function countLayoversBetween(endLocation: SegmentLocation, startLocation: SegmentLocation) {
  return findLayovers([
    { ...outboundFlight, endLocation },
    { ...connectingFlight, startLocation },
  ]).length;
}

it.each([
  ['06:45', 45, false],
  ['06:46', 44, true],
  ['07:40', -10, true],
])('an arrival at %s leaves %i minutes for a 07:30 departure', (time, minuteCount, isTight) => {
  const inbound = { ...outboundFlight, endAt: `2027-03-10T${time}:00Z` };

  expect(findLayovers([inbound, connectingFlight])).toMatchObject([{ minuteCount, isTight }]);
});

it('finds none between flights that are 26 hours apart', () => {
  expect(findLayovers([outboundFlight, { ...connectingFlight, startAt: '2027-03-11T07:35:00Z' }])).toEqual(
    [],
  );
});

it('finds none between the flights of different travellers', () => {
  expect(findLayovers([outboundFlight, { ...connectingFlight, travellerIndexes: [1] }])).toEqual([]);
});

it('finds none in a day trip', () => {
  expect(
    findLayovers([outboundFlight, { ...connectingFlight, endLocation: outboundFlight.startLocation }]),
  ).toEqual([]);
});

it('finds one between nearby airports of two cities', () => {
  expect(countLayoversBetween(newark, newYork)).toBe(1);
});

it('finds none between airports that are more than 100 km apart', () => {
  expect(countLayoversBetween(newark, buildLocation('Philadelphia', 39.87, -75.24))).toBe(0);
});

it('finds none between distant cities of the same name', () => {
  expect(
    countLayoversBetween(buildLocation('Portland', 45.59, -122.6), buildLocation('Portland', 43.65, -70.31)),
  ).toBe(0);
});

it('compares the city names when an airport has no coordinates', () => {
  expect(countLayoversBetween(buildLocation('NEW YORK', null, null), newYork)).toBe(1);
});

it('finds none in a day trip that returns to a nearby airport', () => {
  expect(
    findLayovers([
      { ...outboundFlight, startLocation: newark },
      { ...connectingFlight, endLocation: newYork },
    ]),
  ).toEqual([]);
});

it('keeps the layover when the second flight is diverted to the origin', () => {
  const status = buildFlightStatus({ destination: LOCATIONS.FCO, divertedTo: LOCATIONS.BOS });
  const divertedFlight = { ...connectingFlight, status, endLocation: outboundFlight.startLocation };

  expect(findLayovers([outboundFlight, divertedFlight])).toHaveLength(1);
});
