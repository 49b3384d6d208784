import type { Alert, FlightStatus, TripDetail } from '@/api/schema';
import { findCurrentEntry } from '@/device/widgets';
import { applyStatuses } from '@/features/trips';
import { buildPrices, pausedAlert, routeAlert, uncheckedAlert } from '@dev/fixtures/alerts';
import { buildFlightSegment, hotelSegment, outboundFlight, romeTrip } from '@dev/fixtures/trips';
import { buildOutboundStatus, DEPARTURE_DAY_NOW } from '@dev/fixtures/widgets';

import { buildWidgetSnapshot } from '../buildSnapshot';

const { flightKey } = outboundFlight;

function buildTripsContent(segments: TripDetail['segments'], statusChanges?: Partial<FlightStatus>) {
  const statuses = statusChanges ? { [flightKey]: buildOutboundStatus(statusChanges) } : {};
  const trips = { segments: applyStatuses(segments, statuses), storedAt: DEPARTURE_DAY_NOW };
  return buildWidgetSnapshot({ trips, alerts: [] }, DEPARTURE_DAY_NOW).trips;
}

function buildAlertsContent(alerts: Alert[] | null) {
  return buildWidgetSnapshot({ trips: null, alerts }, DEPARTURE_DAY_NOW).alerts;
}

describe('trips snapshot', () => {
  it('starts with the next flight, its status and its gate', () => {
    expect(buildTripsContent(romeTrip.segments, {}).entries[0]).toMatchObject({
      label: 'TP 218',
      countdownPrefix: 'Leaves in',
      time: { before: 'Mar 9, 18:05', after: '18:05' },
      flight: { origin: 'BOS', destination: 'LIS', status: { label: 'On time' }, gate: 'Gate C17' },
    });
  });

  it('shows no badge for a flight without a status', () => {
    expect(buildTripsContent([outboundFlight]).entries[0].flight).toMatchObject({ status: null, gate: null });
  });

  it('counts down to the estimated departure of a delayed flight', () => {
    const estimatedAt = '2027-03-09T19:30:00-05:00';
    const departure = { scheduledAt: outboundFlight.startAt, estimatedAt, actualAt: null };

    expect(buildTripsContent([outboundFlight], { departure }).entries[0].at).toBe(Date.parse(estimatedAt));
  });

  it.each([
    ['2027-03-09T23:05:00Z', 'TP 218', 'Lands in'],
    ['2027-03-10T05:35:00Z', 'TP 832', 'Leaves in'],
    ['2027-03-10T11:00:00Z', 'Check-in', 'Opens in'],
    ['2027-03-11T00:00:00Z', 'Car pick-up', 'Ready in'],
  ])('advances without the app: at %s to %s', (time, label, countdownPrefix) => {
    const content = buildTripsContent(romeTrip.segments, {});

    expect(findCurrentEntry(content, Date.parse(time))).toMatchObject({ label, countdownPrefix });
  });

  it('counts down to the landing of a flight that left early', () => {
    const { entries } = buildTripsContent([outboundFlight], { state: 'airborne' });

    expect(entries).toMatchObject([{ countdownPrefix: 'Lands in', flight: { gate: 'Gate N43' } }]);
  });

  it('shows a flight that the airline cancelled, without a gate or a landing', () => {
    const { entries } = buildTripsContent([outboundFlight], { state: 'cancelled' });

    expect(entries).toMatchObject([{ flight: { status: { label: 'Cancelled' }, gate: null } }]);
  });

  it('leaves out cancelled bookings', () => {
    const segments = romeTrip.segments.map(segment => ({ ...segment, isCancelled: true }));

    expect(buildTripsContent(segments).entries).toEqual([]);
  });

  it('shows an early flight instead of the later check-out of that day', () => {
    const flight = buildFlightSegment(839, 'FCO-LIS', '2027-03-15T06:10:00+01:00', '2027-03-15T08:15:00Z');
    const content = buildTripsContent([hotelSegment, flight]);

    expect(findCurrentEntry(content, Date.parse('2027-03-15T04:00:00+01:00'))?.label).toBe('TP 839');
  });
});

describe('alerts snapshot', () => {
  it('describes a price drop', () => {
    expect(buildAlertsContent([routeAlert]).changes).toMatchObject([
      { title: 'Boston to Rome', price: '$1,748', isDrop: true, difference: '8%' },
    ]);
  });

  it('lists the three latest changes, latest first', () => {
    const alerts = ['21', '24', '22', '23'].map(day => ({
      ...routeAlert,
      price: day,
      change: { ...routeAlert.change!, changedAt: `2027-02-${day}T10:00:00Z` },
    }));

    expect(buildAlertsContent(alerts).changes.map(change => change.price)).toEqual(['$24', '$23', '$22']);
  });

  it.each([
    ['paused', pausedAlert],
    ['sold-out', { ...routeAlert, options: [] }],
  ])('leaves out a %s alert', (_, alert) => {
    expect(buildAlertsContent([alert]).changes).toEqual([]);
  });

  it('does not round a small change to 0%', () => {
    const alert = { ...routeAlert, ...buildPrices([5000, 4990]) };

    expect(buildAlertsContent([alert]).changes[0].difference).toBe('<1%');
  });

  it.each([
    [null, 'Open Farewing to get started.'],
    [[], 'Watch a route or a hotel to see its price drops here.'],
    [[uncheckedAlert], 'Watching 1 price for you.'],
  ])('explains why it has no changes (%#)', (alerts, expectedMessage) => {
    expect(buildAlertsContent(alerts).emptyState.message).toBe(expectedMessage);
  });
});
