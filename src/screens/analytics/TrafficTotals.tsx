import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TrafficCounters } from '@/cloudflare/traffic';
import { CardBlock } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatBytes, formatCompact, formatPercent } from '@/lib/formatNumber';
import { getRatio } from '@/lib/ratio';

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
      {columns.map(({ label, value }) => (
        <View key={label} className="flex-1">
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
          <Text
            variant="label"
            weight="bold"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </Text>
        </View>
      ))}
    </CardBlock>
  );
}
