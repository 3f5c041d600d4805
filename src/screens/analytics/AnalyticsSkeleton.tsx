import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardBlock } from '@/components/Card';
import { CHART_HEIGHT } from '@/components/charts/chartLayout';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { METRIC_NAMES } from './trafficMetrics';

export function AnalyticsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3">
        <View className="flex-row gap-2">
          {METRIC_NAMES.map(metricName => (
            <Card key={metricName} className="h-20 flex-1">
              <CardBlock className="gap-2">
                <SkeletonBar className="h-3 w-3/4" />
                <SkeletonBar className="h-4 w-1/2" />
              </CardBlock>
            </Card>
          ))}
        </View>
        <Card>
          <CardBlock>
            <SkeletonBar className="my-1.5 h-3 w-36" />
            <SkeletonBar className="mb-3.5 mt-1.5 h-7 w-28" />
            <View style={{ height: CHART_HEIGHT }}>
              <SkeletonBar className="flex-1" />
            </View>
          </CardBlock>
        </Card>
        <Card>
          <CardBlock className="flex-row items-center gap-3">
            <SkeletonBar className="h-[38px] w-10" />
            <View className="flex-1 gap-2">
              <SkeletonBar className="h-3 w-1/2" />
              <SkeletonBar className="h-2.5 w-3/4" />
            </View>
          </CardBlock>
        </Card>
      </View>
    </Skeleton>
  );
}
