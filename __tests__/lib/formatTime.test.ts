import {
  formatExactTime,
  formatRelativeDay,
  formatRelativeTime,
  formatTimeLeft,
} from '@/lib/formatTime';

// A timestamp without an offset is in local time, so the results hold in every time zone.
beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-09T09:30:00') }));
afterAll(() => jest.useRealTimers());

it.each([
  ['2027-01-09T09:31:00', 'just now'],
  ['2027-01-09T09:18:00', '12 min ago'],
  ['2027-01-08T10:00:00', '23 h ago'],
  ['2027-01-08T00:00:00', 'yesterday'],
  ['2027-01-07T23:59:00', '2 days ago'],
  ['2027-01-02T09:30:00', '2 Jan'],
])('formats the age of %s as "%s"', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp)).toBe(expected);
});

it.each([
  ['2027-01-09T00:00:00', 'today'],
  ['2027-01-08T23:59:59', 'yesterday'],
  ['2026-12-28T12:00:00', '28 Dec 2026'],
])('formats the day of %s as "%s"', (timestamp, expected) => {
  expect(formatRelativeDay(timestamp)).toBe(expected);
});

it('includes the date and the seconds in an exact time', () => {
  expect(formatExactTime('2027-01-09T09:12:05')).toBe('9 Jan, 09:12:05');
});

it.each([
  [10_800, '3 h left'],
  [10_799, '3 h left'],
  [9660, '2 h 41 min left'],
  [3540, '59 min left'],
  [1, '1 min left'],
])('formats a countdown of %i seconds as "%s"', (seconds, expected) => {
  expect(formatTimeLeft(seconds * 1000)).toBe(expected);
});
