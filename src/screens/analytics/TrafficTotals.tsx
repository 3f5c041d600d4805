import type { ReactNode } from 'react';
import type { TrafficCounters } from '@/cloudflare/traffic';
import { CardBlock } from '@/components/Card';
import { formatBytes, formatCompact, formatPercent } from '@/lib/formatNumber';
import { getRatio } from '@/lib/ratio';
import { MetricValue } from './MetricValue';

type Props = { totals: TrafficCounters };

export function TrafficTotals({ totals }: Props): ReactNode {
  const columns = [
    { label: 'Bandwidth', value: formatBytes(totals.bytes) },
    {
      label: 'Cached',
      value: formatPercent(getRatio(totals.cachedRequests, totals.requests)),
    },
    { label: 'Threats', value: formatCompact(totals.threats) },
  ];
  return (
    <CardBlock className="flex-row gap-2">
      {columns.map(column => (
        <MetricValue key={column.label} {...column} className="flex-1" />
      ))}
    </CardBlock>
  );
}
