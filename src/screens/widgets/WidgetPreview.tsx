import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CloudflareError } from '@/cloudflare/errors';
import { fetchTrafficSnapshots } from '@/cloudflare/trafficSnapshots';
import type { Zone } from '@/cloudflare/zones';
import type { Option } from '@/components/ChipGroup';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { useSession } from '@/hooks/useSession';
import { useLockedZoneIds, usePinnedZoneIds, useZones } from '@/hooks/useZones';
import { getWidgetUrl } from '@/navigation/deepLinks';
import { REFRESH_INTERVAL_MS } from '@/widgets/syncWidgets';
import { WidgetCard, type WidgetFamily } from '@/widgets/WidgetCard';
import { NOTICES } from '@/widgets/widgetNotices';

const FAMILY_OPTIONS: Option<WidgetFamily>[] = [
  { value: 'medium', label: 'Medium' },
  { value: 'small', label: 'Small' },
];

function PreviewSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBar className="h-[164px] w-full max-w-[360px] self-center" />
    </Skeleton>
  );
}

function ZonePreview({
  zone,
  family,
}: {
  zone: Zone;
  family: WidgetFamily;
}): ReactNode {
  const { credential, client } = useSession();
  const query = useQuery({
    queryKey: [credential.id, 'widget-preview', zone.id],
    async queryFn() {
      const snapshots = await fetchTrafficSnapshots(
        client,
        [zone.id],
        Date.now(),
      );
      const snapshot = snapshots.get(zone.id);
      if (!snapshot) throw new CloudflareError('not_found');
      return snapshot;
    },
    staleTime: REFRESH_INTERVAL_MS,
  });
  const url = getWidgetUrl({ credentialId: credential.id, zoneId: zone.id });

  return (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <QueryState query={query} skeleton={<PreviewSkeleton />}>
        {snapshot => (
          <WidgetCard
            family={family}
            content={{ state: 'ready', title: zone.displayName, snapshot, url }}
          />
        )}
      </QueryState>
    </>
  );
}

/** Shows the current traffic of a pinned zone, or else of the first zone, as a widget would. */
export function WidgetPreview(): ReactNode {
  const [family, setFamily] = useState<WidgetFamily>('medium');
  const zonesQuery = useZones();
  const lockedIds = useLockedZoneIds();
  const pinnedIds = usePinnedZoneIds();
  const zones = zonesQuery.data?.filter(({ id }) => !lockedIds.has(id)) ?? [];
  const zone = zones.find(({ id }) => pinnedIds.has(id)) ?? zones[0];

  return (
    <View className="gap-3">
      <QueryState query={zonesQuery} skeleton={<PreviewSkeleton />}>
        {() =>
          zone ? (
            <ZonePreview zone={zone} family={family} />
          ) : (
            <WidgetCard family={family} content={NOTICES.unconfigured} />
          )
        }
      </QueryState>
      <View className="w-full max-w-[360px] self-center">
        <SegmentedControl
          label="Widget size"
          options={FAMILY_OPTIONS}
          value={family}
          onChange={setFamily}
        />
      </View>
    </View>
  );
}
