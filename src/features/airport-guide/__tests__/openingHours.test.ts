import { describeOpenState, getMinuteOfWeek, listDailyHours } from '../venues/openingHours';

const HOUR = 60;
const DAY = 24 * HOUR;
const mondayOnly: [number, number][] = [[6 * HOUR, 22 * HOUR]];

it('uses the weekday and time at the airport', () => {
  expect(getMinuteOfWeek(Date.parse('2027-03-01T02:30:00Z'), 'America/New_York')).toBe(
    6 * DAY + 21 * HOUR + 30,
  );
});

it.each([
  [10 * HOUR, 'Open until 22:00'],
  [5 * HOUR, 'Closed until 06:00'],
  [22 * HOUR, 'Closed until Mon 06:00'],
  [6 * DAY + 23 * HOUR, 'Closed until 06:00'],
])('describes minute %i of the week as %j', (minuteOfWeek, expected) => {
  expect(describeOpenState(mondayOnly, minuteOfWeek)).toBe(expected);
});

it('lists a venue that never closes as open 24 hours on each day', () => {
  expect(listDailyHours([[0, 14 * DAY]], 0).map(day => day.hours)).toEqual(Array(7).fill('Open 24 hours'));
});

it('lists Sunday night under Sunday only', () => {
  const days = listDailyHours(
    [
      [0, HOUR],
      [6 * DAY + 18 * HOUR, 7 * DAY + HOUR],
    ],
    0,
  );

  expect([days[0].hours, days[6].hours]).toEqual(['Closed', '18:00 – 01:00']);
});
