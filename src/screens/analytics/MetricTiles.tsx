import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { sumTraffic, type Traffic } from '@/cloudflare/traffic';
import { UNIT_FORMATS } from '@/components/charts/chartData';
import { Sparkline } from '@/components/charts/Sparkline';
import { MetricValue } from './MetricValue';
import {
  getSparklineValues,
  METRIC_NAMES,
  METRICS,
  type MetricName,
} from './trafficMetrics';

type Props = {
  traffic: Traffic;
  value: MetricName;
  onChange: (metricName: MetricName) => void;
};

/** Shows each metric's total, and selects the one that the chart draws. */
export function MetricTiles({ traffic, value, onChange }: Props): ReactNode {
  const totals = sumTraffic(traffic.points);
  return (
    <View role="radiogroup" aria-label="Metric" className="flex-row gap-2">
      {METRIC_NAMES.map(metricName => {
        const { label, color, unit } = METRICS[metricName];
        const total = UNIT_FORMATS[unit].formatTotal(totals[metricName]);
        return (
          <Pressable
            key={metricName}
            role="radio"
            aria-checked={metricName === value}
            aria-label={`${label}, ${total}`}
            onPress={() => onChange(metricName)}
            className={clsx(
              'flex-1 overflow-hidden rounded-card border bg-surface active:bg-surface-elevated',
              metricName === value ? 'border-primary' : 'border-border',
            )}
          >
            <MetricValue
              label={label}
              value={total}
              className="pb-1 pl-3 pr-0.5 pt-2.5"
            />
            <Sparkline
              values={getSparklineValues(traffic, metricName)}
              color={color}
              height={24}
            />
          </Pressable>
        );
      })}
    </View>
  );
}
