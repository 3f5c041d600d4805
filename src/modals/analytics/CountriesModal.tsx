import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TrafficRange } from '@/cloudflare/traffic';
import type { Zone } from '@/cloudflare/zones';
import { CardList } from '@/components/CardList';
import { RANGE_LABELS } from '@/components/charts/rangeLabels';
import {
  rankCountries,
  type CountrySortKey,
} from '@/components/countries/countryRanking';
import { CountryRow } from '@/components/countries/CountryRow';
import { CountrySortControl } from '@/components/countries/CountrySortControl';
import { EmptyState } from '@/components/EmptyState';
import { TrafficIllustration } from '@/components/illustrations/TrafficIllustration';
import { ModalScreen } from '@/components/ModalScreen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { SkeletonRows } from '@/components/Skeleton';
import { useIsPro } from '@/hooks/usePro';
import { getAllowedRange, useTraffic } from '@/hooks/useTraffic';

type Props = {
  zone: Zone;
  requestedRange: TrafficRange;
  initialSortKey: CountrySortKey;
};

export function CountriesModal({
  zone,
  requestedRange,
  initialSortKey,
}: Props): ReactNode {
  const range = getAllowedRange(requestedRange, useIsPro());
  const trafficQuery = useTraffic(zone.id, range);
  const [sortKey, setSortKey] = useState(initialSortKey);

  return (
    <ModalScreen
      hasOwnScrollView
      title="Countries"
      subtitle={`${zone.displayName} · ${RANGE_LABELS[range]}`}
    >
      <View className="gap-3 px-4 pb-1 pt-1.5">
        <OfflineBanner updatedAt={trafficQuery.dataUpdatedAt} />
        <CountrySortControl value={sortKey} onChange={setSortKey} />
      </View>
      <QueryState
        isFullScreen
        query={trafficQuery}
        skeleton={<SkeletonRows rowCount={8} />}
      >
        {({ countries }) => (
          <CardList
            sections={[
              { key: 'countries', items: rankCountries(countries, sortKey) },
            ]}
            getItemKey={stat => stat.country}
            renderItem={stat => <CountryRow {...stat} sortKey={sortKey} />}
            scrollResetKey={sortKey}
            emptyState={
              <EmptyState
                illustration={<TrafficIllustration />}
                title="No visitors"
                message={`No requests arrived in the ${RANGE_LABELS[range]}.`}
              />
            }
          />
        )}
      </QueryState>
    </ModalScreen>
  );
}
