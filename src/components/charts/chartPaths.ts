import { area, curveMonotoneX, line } from 'd3-shape';

export type ChartPoint = [x: number, y: number];

/** SVG path data: the curve, and the region between the curve and the baseline. */
type ChartPaths = { linePath: string; areaPath: string };

// Keeps the stroke inside the box at the highest value and at zero.
const SPARKLINE_INSET = 2;

/** The curve is monotone between neighbouring `points`, so it never overshoots the data. */
export function buildChartPaths(
  points: ChartPoint[],
  baselineY: number,
): ChartPaths {
  const buildLine = line().curve(curveMonotoneX);
  const buildArea = area()
    .curve(curveMonotoneX)
    .y0(baselineY)
    .y1(([, y]) => y);
  return {
    linePath: buildLine(points) ?? '',
    areaPath: buildArea(points) ?? '',
  };
}

/** Scales `values` from zero to their maximum within a `width` by `height` box. A single value is a level line. */
export function buildSparklinePaths(
  values: number[],
  width: number,
  height: number,
): ChartPaths {
  const plottedValues = values.length === 1 ? [...values, ...values] : values;
  const maxValue = Math.max(...values) || 1;
  const plotHeight = height - 2 * SPARKLINE_INSET;
  return buildChartPaths(
    plottedValues.map((value, index) => [
      (index / (plottedValues.length - 1)) * width,
      SPARKLINE_INSET + plotHeight * (1 - value / maxValue),
    ]),
    height,
  );
}
