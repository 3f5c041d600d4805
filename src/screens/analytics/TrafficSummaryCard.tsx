import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { sumTraffic, type Traffic } from '@/cloudflare/traffic';
import type { Zone } from '@/cloudflare/zones';
import { Card, CardBlock } from '@/components/Card';
import { RANGE_LABELS } from '@/components/charts/rangeLabels';
import { Sparkline } from '@/components/charts/Sparkline';
import { QueryState } from '@/components/QueryState';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useTraffic } from '@/hooks/useTraffic';
import { formatCompact } from '@/lib/formatNumber';
import { ChangeBadge } from './ChangeBadge';
import { getSparklineValues } from './trafficMetrics';
import { TrafficTotals } from './TrafficTotals';

type Props = { zone: Zone; onPress: () => void };

function SummarySkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <View className="h-[128px] px-3.5 pb-2.5 pt-4">
          <SkeletonBar className="h-3 w-36" />
          <SkeletonBar className="mb-3 mt-2.5 h-7 w-28" />
          <SkeletonBar className="flex-1" />
        </View>
        <CardBlock className="flex-row gap-3">
          <SkeletonBar className="h-10 flex-1" />
          <SkeletonBar className="h-10 flex-1" />
          <SkeletonBar className="h-10 flex-1" />
        </CardBlock>
      </Card>
    </Skeleton>
  );
}

function Summary({ traffic }: { traffic: Traffic }): ReactNode {
  const totals = sumTraffic(traffic.points);
  return (
    <Card>
      <View className="px-3.5 pb-1 pt-3">
        <View className="min-h-[22px] flex-row items-center justify-between gap-2">
          <Text variant="caption" color="muted" className="shrink">
            {`Requests · ${RANGE_LABELS['24h']}`}
          </Text>
          <ChangeBadge traffic={traffic} metricName="requests" />
        </View>
        <Text variant="display">{formatCompact(totals.requests)}</Text>
      </View>
      <Sparkline
        values={getSparklineValues(traffic, 'requests')}
        color={totals.requests > 0 ? 'primary' : 'border'}
        height={52}
      />
      <TrafficTotals totals={totals} />
    </Card>
  );
}

/** Overview's 24 h card. It shares its query with the Analytics tab, which therefore opens without a skeleton. */
export function TrafficSummaryCard({ zone, onPress }: Props): ReactNode {
  const trafficQuery = useTraffic(zone.id, '24h');
  return (
    <QueryState query={trafficQuery} skeleton={<SummarySkeleton />}>
      {traffic => (
        <Pressable
          role="button"
          accessibilityHint="Opens Analytics"
          onPress={onPress}
          className="active:opacity-70"
        >
          <Summary traffic={traffic} />
        </Pressable>
      )}
    </QueryState>
  );
}
