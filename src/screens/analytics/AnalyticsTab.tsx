import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  sumTraffic,
  type Traffic,
  type TrafficRange,
} from '@/cloudflare/traffic';
import type { Zone } from '@/cloudflare/zones';
import type { Option } from '@/components/ChipGroup';
import { Columns } from '@/components/Columns';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsPro, usePaywall } from '@/hooks/usePro';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { getAllowedRange, useTraffic } from '@/hooks/useTraffic';
import { AnalyticsSkeleton } from './AnalyticsSkeleton';
import { CacheRatioCard } from './CacheRatioCard';
import { CountriesSection } from './CountriesSection';
import { MetricTiles } from './MetricTiles';
import { NoTraffic } from './NoTraffic';
import { PerformanceSection } from './PerformanceSection';
import { StatusSection } from './StatusSection';
import { TrafficChart } from './TrafficChart';
import type { MetricName } from './trafficMetrics';

const RANGE_OPTIONS: Option<TrafficRange>[] = [
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 d' },
  { value: '30d', label: '30 d' },
];

type Props = { zone: Zone };

export function AnalyticsTab({ zone }: Props): ReactNode {
  const isPro = useIsPro();
  const openPaywall = usePaywall();
  const refreshScreen = useRefreshScreen(zone.id);
  const [requestedRange, setRequestedRange] = useState<TrafficRange>('24h');
  const [metricName, setMetricName] = useState<MetricName>('requests');
  const range = getAllowedRange(requestedRange, isPro);
  const trafficQuery = useTraffic(zone.id, range);

  function isRangeLocked(candidate: TrafficRange): boolean {
    return getAllowedRange(candidate, isPro) !== candidate;
  }

  function selectRange(nextRange: TrafficRange): void {
    if (isRangeLocked(nextRange))
      openPaywall('analytics_range', () => setRequestedRange(nextRange));
    else setRequestedRange(nextRange);
  }

  function renderTraffic(traffic: Traffic): ReactNode {
    const totals = sumTraffic(traffic.points);
    if (totals.requests === 0) {
      return (
        <NoTraffic
          zoneStatus={zone.status}
          range={range}
          totals={totals}

          onRefresh={refreshScreen}
        />
      );
    }
    return (
      <>
        <MetricTiles
          traffic={traffic}
          value={metricName}
          onChange={setMetricName}
        />
        <TrafficChart traffic={traffic} range={range} metricName={metricName} />
        <CacheRatioCard totals={totals} />
        <Columns
          leading={
            <CountriesSection
              zoneId={zone.id}
              range={range}
              countries={traffic.countries}
            />
          }
          trailing={
            <>
              <StatusSection statusCounts={traffic.statusCounts} />
              <PerformanceSection zoneId={zone.id} range={range} />
            </>
          }
        />
      </>
    );
  }

  return (
    <>
      <View className="gap-3 px-4 pb-1 pt-3">
        <OfflineBanner updatedAt={trafficQuery.dataUpdatedAt} />
        <SegmentedControl
          label="Time range"
          options={RANGE_OPTIONS.map(option => ({
            ...option,
            isLocked: isRangeLocked(option.value),
          }))}
          value={range}
          onChange={selectRange}
        />
      </View>
      <QueryState
        isFullScreen
        query={trafficQuery}
        skeleton={<AnalyticsSkeleton />}
      >
        {traffic => (
          <ScreenScrollView onRefresh={refreshScreen}>
            {renderTraffic(traffic)}
          </ScreenScrollView>
        )}
      </QueryState>
    </>
  );
}
