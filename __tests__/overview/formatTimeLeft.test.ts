import { formatTimeLeft } from '@/lib/formatTimeLeft';

it.each([
  [10_800, '3 h left'],
  [10_799, '3 h left'],
  [9660, '2 h 41 min left'],
  [3540, '59 min left'],
  [1, '1 min left'],
])('formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatTimeLeft(seconds * 1000)).toBe(expected);
});
