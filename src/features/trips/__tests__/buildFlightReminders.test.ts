import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { connectingFlight, outboundFlight } from '@dev/fixtures/trips';

import { buildFlightReminders } from '../reminders';
import type { Flight } from '../segments';

function countCheckIns(flights: Flight[]): number {
  return buildFlightReminders(flights, FIXTURE_NOW).filter(({ id }) => id.startsWith('checkIn:')).length;
}

it('schedules a check-in for each booking reference of a connection', () => {
  expect(countCheckIns([outboundFlight, { ...connectingFlight, confirmationCode: 'ZZ91PL' }])).toBe(2);
});

it.each([
  ['one airline', 'TP', 1],
  ['two airlines', 'FR', 2],
])(
  'schedules a check-in per airline for a connection on %s without references',
  (_, carrier, expectedCount) => {
    const flights = [
      { ...outboundFlight, confirmationCode: null },
      { ...connectingFlight, confirmationCode: null, carrier },
    ];

    expect(countCheckIns(flights)).toBe(expectedCount);
  },
);
