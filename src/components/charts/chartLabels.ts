import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { sum } from 'es-toolkit/math/sum';
import { formatClockTime, formatRelativeDay } from '@/lib/formatTime';
import { INTERVAL_MS, type Interval } from '@/lib/timeBuckets';
import { UNIT_FORMATS, type ChartData } from './chartData';

dayjs.extend(utc);

const HOURS_PER_TICK = 6;
const DAYS_PER_WEEK = 7;

type TimeTick = { index: number; label: string };

/** Hourly ticks are in local time. A daily bucket is a UTC day, so it keeps its UTC date. */
export function listTimeTicks(
  timestamps: number[],
  interval: Interval,
): TimeTick[] {
  return timestamps.flatMap((timestamp, index) => {
    if (interval === 'hour') {
      return dayjs(timestamp).hour() % HOURS_PER_TICK === 0
        ? { index, label: formatClockTime(timestamp) }
        : [];
    }
    if (timestamps.length <= DAYS_PER_WEEK)
      return { index, label: dayjs.utc(timestamp).format('ddd') };
    return (timestamps.length - 1 - index) % DAYS_PER_WEEK === 0
      ? { index, label: dayjs.utc(timestamp).format('D MMM') }
      : [];
  });
}

/** "today 01:00–02:00" or "Sat 9 Jan (UTC)". The last bucket ends in "so far". */
export function formatBucket(
  { timestamps, interval }: Pick<ChartData, 'timestamps' | 'interval'>,
  index: number,
): string {
  const start = timestamps[index] ?? 0;
  const suffix = index === timestamps.length - 1 ? ' so far' : '';
  if (interval === 'day')
    return `${dayjs.utc(start).format('ddd D MMM')} (UTC)${suffix}`;
  const end = start + INTERVAL_MS.hour;
  return `${formatRelativeDay(start)} ${formatClockTime(start)}–${formatClockTime(end)}${suffix}`;
}

/** Formats the element of `values` at `index`, or their sum when `index` is undefined. */
export function formatChartValue(
  { unit }: ChartData,
  values: number[],
  index: number | undefined,
): string {
  const { formatTotal, formatPoint } = UNIT_FORMATS[unit];
  return index === undefined
    ? formatTotal(sum(values))
    : formatPoint(values[index] ?? 0);
}

/** The screen reader's summary of the whole chart. */
export function describeChart(data: ChartData): string {
  const { totals } = data;
  const peakValue = Math.max(0, ...totals);
  if (peakValue === 0) return 'None in this period';
  const peakIndex = totals.indexOf(peakValue);
  return `Total ${formatChartValue(data, totals, undefined)}. Peak ${formatChartValue(data, totals, peakIndex)}, ${formatBucket(data, peakIndex)}`;
}

/** The screen reader's description of the bucket at `index`. */
export function describeBucket(data: ChartData, index: number): string {
  const legend = data.series.length > 1 ? data.series : [];
  return [
    `${formatBucket(data, index)}: ${formatChartValue(data, data.totals, index)}`,
    ...legend.map(
      ({ label, values }) =>
        `${label} ${formatChartValue(data, values, index)}`,
    ),
  ].join(', ');
}
