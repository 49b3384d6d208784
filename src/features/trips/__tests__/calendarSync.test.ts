import { createFakeCalendar } from '@dev/device/fakeCalendar';
import { outboundFlight, romeTrip } from '@dev/fixtures/trips';

import { syncTripToCalendar } from '../calendarSync';

const flightTrip = { ...romeTrip, segments: [outboundFlight] };

it('creates an event for each flight, and for each end of a stay or rental', async () => {
  expect(await syncTripToCalendar(createFakeCalendar(), romeTrip)).toBe(8);
});

it('moves the event of a rescheduled flight', async () => {
  const calendar = createFakeCalendar();
  await syncTripToCalendar(calendar, flightTrip);

  await syncTripToCalendar(calendar, {
    ...romeTrip,
    segments: [{ ...outboundFlight, startAt: '2027-03-09T16:05:00-05:00' }],
  });

  expect([...calendar.events.values()].map(event => event.startAt)).toEqual(['2027-03-09T16:05:00-05:00']);
});

it("removes the event of a cancelled flight and leaves the user's own events", async () => {
  const calendar = createFakeCalendar();
  await syncTripToCalendar(calendar, flightTrip);
  await calendar.createEvent({ ...calendar.events.get('event-1')!, title: 'Dentist', notes: '' });

  await syncTripToCalendar(calendar, { ...romeTrip, segments: [{ ...outboundFlight, isCancelled: true }] });

  expect([...calendar.events.values()].map(event => event.title)).toEqual(['Dentist']);
});
