import {
  formatAbbreviated,
  formatBytes,
  formatCompact,
  formatInteger,
} from '@/lib/formatNumber';
import type { Interval } from '@/lib/timeBuckets';
import type { ColorName } from '@/theme/colors';

export const UNIT_FORMATS = {
  count: {
    formatTotal: formatCompact,
    formatPoint: formatInteger,
    formatTick: formatAbbreviated,
  },
  bytes: {
    formatTotal: formatBytes,
    formatPoint: formatBytes,
    formatTick: formatBytes,
  },
};

export type ChartUnit = keyof typeof UNIT_FORMATS;

export type ChartSeries = { label: string; color: ColorName; values: number[] };

/** `timestamps`, `totals` and each series' `values` have one element per bucket. */
export type ChartData = {
  /** What `totals` measures, such as "Requests". */
  title: string;
  /** Such as "last 24 hours". */
  periodLabel: string;
  unit: ChartUnit;
  interval: Interval;
  /** The start of each bucket in epoch milliseconds, oldest first. The last bucket is drawn as incomplete. */
  timestamps: number[];
  /** The values behind the readout's large number. They are not drawn. */
  totals: number[];
  /** The lines. Two or more get a legend. */
  series: ChartSeries[];
};
