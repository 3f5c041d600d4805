import {
  sumTraffic,
  TRAFFIC_RANGES,
  type Traffic,
  type TrafficRange,
} from '@/cloudflare/traffic';
import type {
  ChartData,
  ChartSeries,
  ChartUnit,
} from '@/components/charts/chartData';
import { RANGE_LABELS } from '@/components/charts/rangeLabels';
import { getRatio } from '@/lib/ratio';
import type { ColorName } from '@/theme/colors';

export const METRIC_NAMES = ['requests', 'bytes', 'threats'] as const;

export type MetricName = (typeof METRIC_NAMES)[number];

type Metric = {
  label: string;
  color: ColorName;
  unit: ChartUnit;
  /** The counter that holds the cached part of the metric. */
  cachedCounter?: 'cachedRequests' | 'cachedBytes';
};

export const METRICS: Record<MetricName, Metric> = {
  requests: {
    label: 'Requests',
    color: 'primary',
    unit: 'count',
    cachedCounter: 'cachedRequests',
  },
  bytes: {
    label: 'Bandwidth',
    color: 'info',
    unit: 'bytes',
    cachedCounter: 'cachedBytes',
  },
  threats: { label: 'Threats', color: 'danger', unit: 'count' },
};

function buildSeries(
  { points }: Traffic,
  metricName: MetricName,
): ChartSeries[] {
  const { label, color, cachedCounter } = METRICS[metricName];
  if (!cachedCounter)
    return [{ label, color, values: points.map(point => point[metricName]) }];
  return [
    {
      label: 'Cached',
      color: 'primary',
      values: points.map(point => point[cachedCounter]),
    },
    {
      label: 'Uncached',
      color: 'pro',
      values: points.map(point => point[metricName] - point[cachedCounter]),
    },
  ];
}

export function buildChartData(
  traffic: Traffic,
  range: TrafficRange,
  metricName: MetricName,
): ChartData {
  const { label, unit } = METRICS[metricName];
  return {
    title: label,
    periodLabel: RANGE_LABELS[range],
    unit,
    interval: TRAFFIC_RANGES[range].interval,
    timestamps: traffic.points.map(point => point.timestamp),
    totals: traffic.points.map(point => point[metricName]),
    series: buildSeries(traffic, metricName),
  };
}

/** Omits the incomplete last bucket while it is lower than its predecessor, since it would read as a drop. */
export function getSparklineValues(
  { points }: Traffic,
  metricName: MetricName,
): number[] {
  const values = points.map(point => point[metricName]);
  const [previousValue = 0, lastValue = 0] = values.slice(-2);
  return lastValue < previousValue ? values.slice(0, -1) : values;
}

/**
 * Returns the relative change against the previous period, or undefined when that period's total is 0. The previous
 * period's last bucket is prorated, so that both periods have the same duration.
 */
export function getChangeRatio(
  { points, previousPoints, lastBucketFraction }: Traffic,
  metricName: MetricName,
): number | undefined {
  const previousTotal =
    sumTraffic(previousPoints.slice(0, -1))[metricName] +
    sumTraffic(previousPoints.slice(-1))[metricName] * lastBucketFraction;
  return getRatio(
    sumTraffic(points)[metricName] - previousTotal,
    previousTotal,
  );
}
