import * as Calendar from 'expo-calendar/legacy';

import { calendar } from '../calendar';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCalendarsAsync: jest.fn(async () => [{ id: 'holidays', allowsModifications: false }]),
  getDefaultCalendarAsync: jest.fn(async () => ({ id: 'personal' })),
  createEventAsync: jest.fn(),
}));

it('reports a phone that has no writable calendar', async () => {
  expect(await calendar.requestAccess()).toBe('noCalendar');
});

it('creates an event at its instant in the default calendar', async () => {
  await calendar.createEvent({
    title: 'TP 218',
    startAt: '2027-03-09T18:05:00-05:00',
    endAt: '2027-03-10T05:35:00Z',
    timeZone: 'America/New_York',
    location: '',
    notes: '',
  });

  expect(Calendar.createEventAsync).toHaveBeenCalledWith(
    'personal',
    expect.objectContaining({ startDate: new Date('2027-03-09T23:05:00Z'), timeZone: 'America/New_York' }),
  );
});
