import {
  countStartedDays,
  countDaysBetween,
  formatDate,
  formatDateRange,
  formatDuration,
  formatTime,
} from '../dates';
import { formatExactPrice, formatPrice } from '../money';
import { setRegionalSettings } from '../regionalSettings';
import { formatEmailAddress, preventBadLineBreaks } from '../text';

beforeEach(() => setRegionalSettings({ locale: 'en-US', uses24HourClock: true }));

it("shows a time in its own zone instead of the phone's", () => {
  expect(formatTime('2027-02-10T09:00:00+07:00')).toBe('09:00');
});

it("shows a date in its own zone instead of the phone's", () => {
  expect(formatDate('2027-02-10T00:30:00+13:00')).toBe('Feb 10');
});

it('follows the 12-hour setting', () => {
  setRegionalSettings({ locale: 'en-US', uses24HourClock: false });

  expect(formatTime('2027-02-10T18:05:00-05:00')).toMatch(/^6:05\sPM$/);
});

it.each([
  ['en-US', '2027-03-16', 'Mar 9 – 16'],
  ['en-GB', '2027-03-16', '9 – 16 Mar'],
  ['en-US', '2027-04-02', 'Mar 9 – Apr 2'],
  ['en-US', '2027-03-09', 'Mar 9'],
])('formats a range in %s that ends on %s as %s', (locale, endDate, expected) => {
  setRegionalSettings({ locale, uses24HourClock: true });

  expect(formatDateRange('2027-03-09', endDate)).toBe(expected);
});

it('counts an arrival on the previous local date as minus one day', () => {
  expect(countDaysBetween('2027-02-10T10:00:00+13:00', '2027-02-09T19:45:00-10:00')).toBe(-1);
});

it.each([
  [38, '38 min'],
  [665, '11h 05m'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it('rounds a list price up', () => {
  expect(formatPrice('488.01', 'USD')).toBe('$489');
});

it.each([
  ['15152', 'JPY', '¥15,152'],
  ['30.675', 'KWD', 'KWD\u00a030.675'],
])('formats %s %s with the decimals of its currency', (amount, currency, expected) => {
  expect(formatExactPrice(amount, currency)).toBe(expected);
});

it('counts no extra day when daylight saving time ends', () => {
  expect(countStartedDays('2027-10-29T10:00:00+02:00', '2027-11-02T10:00:00+01:00')).toBe(4);
});

it('allows a line break before the domain of an e-mail address', () => {
  expect(formatEmailAddress('maya@example.com')).toBe('maya\u200B@example.com');
});

it.each([
  ['before a separator', 'Boston · Economy', 'Boston\u00A0· Economy'],
  ['before the dash of a range', '10:00 – 12:00', '10:00\u00A0– 12:00'],
  ['inside a duration', 'Delayed 1h 25m', 'Delayed 1h\u00A025m'],
  ['between a count and its noun', '2 adults with 1 bag', '2\u00A0adults with 1\u00A0bag'],
  ['between a month and its day', 'Leave on Mar 3 and save', 'Leave on Mar\u00A03 and save'],
  ['between a day and its month', 'Leave on 3 Mar', 'Leave on 3\u00A0Mar'],
  ['inside a masked number', 'Visa ···· 4242', 'Visa ····\u00A04242'],
])('prevents a line break %s', (_position, text, expected) => {
  expect(preventBadLineBreaks(text)).toBe(expected);
});

it('allows a line break after a price or a gate', () => {
  expect(preventBadLineBreaks('$40 less at C17 today')).toBe('$40 less at C17 today');
});
