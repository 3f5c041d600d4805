import {
  formatBytes,
  formatCompact,
  formatMilliseconds,
  formatPercent,
} from '@/lib/formatNumber';

it.each([
  [0, '0'],
  [9999, '9,999'],
  [74_310, '74.3K'],
  [999_999, '1M'],
  [2_500_000_000, '2.5B'],
])('formats the count %d as %s', (count, expectedText) => {
  expect(formatCompact(count)).toBe(expectedText);
});

it.each([
  [0, '0 B'],
  [1000, '1,000 B'],
  [1536, '1.5 KiB'],
  [1024 ** 2 - 1, '1 MiB'],
  [48.2 * 1024 ** 3, '48.2 GiB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

it.each([
  [undefined, '–'],
  [0, '0%'],
  [0.0002, '<0.1%'],
  [0.034, '3.4%'],
  [0.712, '71%'],
  [0.996, '99.6%'],
  [0.9999, '>99.9%'],
  [1, '100%'],
  [12.5, '1,250%'],
])('formats the ratio %s as %s', (ratio, expectedText) => {
  expect(formatPercent(ratio)).toBe(expectedText);
});

it.each([
  [3.42, '3.4 ms'],
  [182.4, '182 ms'],
  [999.7, '1 s'],
  [1530, '1.5 s'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(formatMilliseconds(durationMs)).toBe(expectedText);
});
