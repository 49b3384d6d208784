import '@/i18n';

import { HOUR_MS, MINUTE_MS } from '@/api/queryClient';
import type { FlightStatus } from '@/api/schema';
import { FIXTURE_NOW } from '@dev/fixtures/clock';
import { airborneStatus, buildFlightStatus, landedCodeshareStatus } from '@dev/fixtures/flightStatuses';
import { LOCATIONS } from '@dev/fixtures/locations';
import { buildFlightSegment } from '@dev/fixtures/trips';

import { describeCountdown, describeStatus } from '../describeFlight';
import { applyStatus, buildLiveFlight, computeProgressPercent, getFlightPhase } from '../liveFlight';
import { estimatePlane } from '../planePosition';

const bookedFlight = buildFlightSegment(218, 'BOS-LIS', '2027-03-01T18:05:00-05:00', '2027-03-02T05:35:00Z');
const DEPARTURE_TIME = Date.parse(bookedFlight.startAt);

function buildFlight(status: FlightStatus) {
  return buildLiveFlight({ flightKey: status.flightKey, status });
}

describe('applyStatus', () => {
  it('ignores the status of another route', () => {
    expect(
      applyStatus(bookedFlight, buildFlightStatus({ destination: LOCATIONS.DUB })).status,
    ).toBeUndefined();
  });

  it('keeps a cancelled booking cancelled although the flight operates', () => {
    expect(applyStatus({ ...bookedFlight, isCancelled: true }, buildFlightStatus()).isCancelled).toBe(true);
  });

  it('ends a diverted flight at the new airport, in its local time', () => {
    const arrival = { ...airborneStatus.arrival, estimatedAt: '2027-03-01T20:10:00+01:00' };

    expect(
      buildFlight({ ...airborneStatus, state: 'diverted', divertedTo: LOCATIONS.FRA, arrival }),
    ).toMatchObject({
      endLocation: { code: 'FRA' },
      endAt: '2027-03-01T20:10:00+01:00',
    });
  });

  it('remembers the booked departure after a schedule change', () => {
    const departure = { scheduledAt: '2027-03-01T16:05:00-05:00', estimatedAt: null, actualAt: null };

    expect(applyStatus(bookedFlight, buildFlightStatus({ departure }))).toMatchObject({
      startAt: '2027-03-01T16:05:00-05:00',
      rescheduledFrom: '2027-03-01T18:05:00-05:00',
    });
  });

  it('keeps both numbers of a codeshare', () => {
    expect(
      buildLiveFlight({ flightKey: 'UA8840-2027-03-01-FRA', status: landedCodeshareStatus }),
    ).toMatchObject({
      carrier: 'UA',
      number: 8840,
      operatingCarrier: 'LH',
      operatingNumber: 402,
    });
  });
});

describe('describeStatus', () => {
  it.each<[Partial<FlightStatus>, string]>([
    [{ delayMin: 4 }, 'On time'],
    [{ delayMin: 5 }, '5 min late'],
    [{ state: 'boarding' }, 'Boarding'],
    [{ state: 'departed', delayMin: 77 }, '1h 17m late'],
    [{ state: 'airborne', delayMin: -12 }, '12 min early'],
    [{ state: 'landed' }, 'Landed'],
    [{ state: 'cancelled' }, 'Cancelled'],
    [{ state: 'diverted' }, 'Diverted'],
  ])('labels %j as %s', (fields, expectedLabel) => {
    expect(describeStatus(buildFlight(buildFlightStatus(fields)), FIXTURE_NOW).label).toBe(expectedLabel);
  });

  it('does not call a flight without a status on time', () => {
    expect(describeStatus(bookedFlight, FIXTURE_NOW).label).toBe('No live status');
  });

  it('does not call a flight on time more than a day ahead', () => {
    expect(describeStatus(buildFlight(buildFlightStatus()), DEPARTURE_TIME - 25 * HOUR_MS).label).toBe(
      'Scheduled',
    );
  });
});

describe('after the expected departure', () => {
  const now = DEPARTURE_TIME + HOUR_MS;

  it('stays at the gate while a current status says so', () => {
    const flight = buildFlight(buildFlightStatus({ updatedAt: new Date(now - MINUTE_MS).toISOString() }));

    expect(getFlightPhase(flight, now)).toBe('upcoming');
  });

  it('follows the clock, without claiming a status, once updates have stopped', () => {
    const flight = buildFlight(buildFlightStatus({ state: 'boarding' }));

    expect([describeStatus(flight, now).label, describeCountdown(flight, now)]).toEqual([
      'No recent update',
      'Due to land in 5h 30m',
    ]);
  });
});

it('computes progress from the updated times', () => {
  expect(computeProgressPercent(buildFlight(airborneStatus), FIXTURE_NOW)).toBe(54);
});

describe('estimatePlane', () => {
  const pacificStatus = {
    ...airborneStatus,
    lat: 0,
    lon: -170,
    destination: { ...LOCATIONS.LIS, lat: 0, lon: 150 },
  };
  const halfwayTime = (Date.parse(airborneStatus.updatedAt) + Date.parse('2027-03-01T18:39:00Z')) / 2;

  it('moves on from the reported position, also across the antimeridian', () => {
    expect(estimatePlane(buildFlight(pacificStatus), halfwayTime)?.position.lon).toBeCloseTo(170);
  });

  it('points at the destination when no heading is reported', () => {
    expect(
      estimatePlane(buildFlight({ ...pacificStatus, heading: null }), FIXTURE_NOW)?.headingDegrees,
    ).toBeCloseTo(270);
  });

  it('draws no plane without a reported position', () => {
    expect(
      estimatePlane(buildFlight({ ...airborneStatus, lat: null, lon: null }), FIXTURE_NOW),
    ).toBeUndefined();
  });
});
