import { buildFlightSegment, connectingFlight, hotelSegment, outboundFlight } from '@dev/fixtures/trips';

import type { Segment } from '../segments';
import { buildTimeline, findNextEntry } from '../timeline/buildTimeline';

function listEntryTypes(segments: Segment[]): string[] {
  return buildTimeline(segments).flatMap(day => day.entries.map(entry => entry.type));
}

describe('order', () => {
  it("lists a segment under its location's date", () => {
    const flight = buildFlightSegment(1, 'BKK-HKT', '2027-03-10T06:00:00+07:00', '2027-03-10T07:25:00+07:00');

    expect(buildTimeline([flight]).map(day => day.date)).toEqual(['2027-03-10']);
  });

  it('lists a 15:00 check-in after a flight that lands at 18:00', () => {
    const flight = buildFlightSegment(1, 'FRA-FCO', '2027-03-10T16:10:00+01:00', '2027-03-10T18:00:00+01:00');

    expect(listEntryTypes([hotelSegment, flight])).toEqual(['flight', 'checkIn', 'checkOut']);
  });

  it('lists an 11:00 check-out before a flight that leaves at 07:00', () => {
    const flight = buildFlightSegment(1, 'FCO-FRA', '2027-03-15T07:00:00+01:00', '2027-03-15T09:00:00+01:00');

    expect(listEntryTypes([hotelSegment, flight])).toEqual(['checkIn', 'checkOut', 'flight']);
  });

  it('lists a check-in after a flight that leaves on the previous date but later than the check-in time', () => {
    const hotel = { ...hotelSegment, startAt: '2027-03-10T15:00:00+13:00' };
    const flight = buildFlightSegment(1, 'HNL-AKL', '2027-03-09T17:00:00-10:00', '2027-03-11T01:00:00+13:00');

    expect(listEntryTypes([hotel, flight])).toEqual(['flight', 'checkIn', 'checkOut']);
  });

  it('lists no layover before a cancelled flight', () => {
    expect(listEntryTypes([outboundFlight, { ...connectingFlight, isCancelled: true }])).toEqual([
      'flight',
      'flight',
    ]);
  });

  it('keeps the travel order when the date line repeats a day', () => {
    const flights = [
      buildFlightSegment(1, 'AKL-HNL', '2027-02-10T10:00:00+13:00', '2027-02-09T19:45:00-10:00'),
      buildFlightSegment(2, 'HNL-LAX', '2027-02-09T22:00:00-10:00', '2027-02-10T05:30:00-08:00'),
    ];

    expect(buildTimeline(flights).map(day => day.date)).toEqual(['2027-02-10', '2027-02-09']);
  });
});

describe('next entry', () => {
  it('is the flight in progress, not the later check-out that precedes it', () => {
    const flight = buildFlightSegment(1, 'FCO-FRA', '2027-03-15T07:00:00+01:00', '2027-03-15T09:00:00+01:00');
    const days = buildTimeline([hotelSegment, flight]);

    expect(findNextEntry(days, Date.parse('2027-03-15T08:00:00+01:00'))?.type).toBe('flight');
  });
});
