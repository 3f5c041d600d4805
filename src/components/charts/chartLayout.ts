import { scaleLinear } from 'd3-scale';
import type { ColorName } from '@/theme/colors';
import { UNIT_FORMATS, type ChartData, type ChartUnit } from './chartData';
import { listTimeTicks } from './chartLabels';
import type { ChartPoint } from './chartPaths';

export const CHART_HEIGHT = 176;
export const PLOT_TOP = 8;
export const PLOT_BOTTOM = 152;

const VALUE_AXIS_WIDTHS = { count: 40, bytes: 56 };
const VALUE_TICK_COUNT = 3;

export type ChartLayout = {
  width: number;
  /** `width` without the value axis on the right. */
  plotWidth: number;
  /** The x coordinate of each bucket. */
  bucketXs: number[];
  lines: { label: string; color: ColorName; points: ChartPoint[] }[];
  valueTicks: { y: number; label: string }[];
  timeTicks: { x: number; label: string }[];
};

/** Returns evenly spaced integers from 0 to at least `maxValue`. Byte ticks are round in their binary unit. */
export function listValueTicks(maxValue: number, unit: ChartUnit): number[] {
  const domainMax = Math.max(maxValue, VALUE_TICK_COUNT);
  const unitSize =
    unit === 'bytes' ? 1024 ** Math.floor(Math.log2(domainMax) / 10) : 1;
  return scaleLinear()
    .domain([0, domainMax / unitSize])
    .nice(VALUE_TICK_COUNT)
    .ticks(VALUE_TICK_COUNT)
    .map(tick => tick * unitSize);
}

export function computeChartLayout(
  { series, timestamps, interval, unit }: ChartData,
  width: number,
): ChartLayout {
  const plotWidth = width - VALUE_AXIS_WIDTHS[unit];
  const ticks = listValueTicks(
    Math.max(...series.flatMap(({ values }) => values)),
    unit,
  );
  const getX = scaleLinear([0, timestamps.length - 1], [0, plotWidth]);
  const getY = scaleLinear([0, Math.max(...ticks)], [PLOT_BOTTOM, PLOT_TOP]);

  return {
    width,
    plotWidth,
    bucketXs: timestamps.map((_, index) => getX(index)),
    lines: series.map(({ label, color, values }) => ({
      label,
      color,
      points: values.map((value, index) => [getX(index), getY(value)]),
    })),
    valueTicks: ticks.map(tick => ({
      y: getY(tick),
      label: UNIT_FORMATS[unit].formatTick(tick),
    })),
    timeTicks: listTimeTicks(timestamps, interval).map(({ index, label }) => ({
      x: getX(index),
      label,
    })),
  };
}
