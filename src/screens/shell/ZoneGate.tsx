import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FREE_ZONE_LIMIT } from '@/billing/freeTier';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LockIllustration } from '@/components/illustrations/LockIllustration';
import { NotFoundIllustration } from '@/components/illustrations/NotFoundIllustration';
import { QueryError } from '@/components/QueryError';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import { usePaywall } from '@/hooks/usePro';
import { useLockedZoneIds, useZones } from '@/hooks/useZones';
import { SessionGate } from './SessionGate';

type Props = {
  zoneId: string;
  /** Set in a route under `app/sheets/`. */
  isSheet?: boolean;
  children: (zone: Zone) => ReactNode;
};

function UnavailableZone({
  lockedZone,
}: {
  lockedZone: Zone | undefined;
}): ReactNode {
  const { isFetching, error, refetch } = useZones();
  const openPaywall = usePaywall();

  if (lockedZone) {
    return (
      <EmptyState
        illustration={<LockIllustration />}
        title="This domain needs Pro"
        message={`The free version covers your first ${FREE_ZONE_LIMIT} domains by name.`}
      >
        <Button label="See Pro plans" onPress={() => openPaywall('zones')} />
      </EmptyState>
    );
  }
  if (isFetching) return <SkeletonRows rowCount={4} />;
  if (error) return <QueryError isFullScreen error={error} onRetry={refetch} />;
  return (
    <EmptyState
      illustration={<NotFoundIllustration />}
      title="Domain not found"
      message="It was removed from Cloudflare, or it belongs to another account."
    >
      <Button label="Go to Zones" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}

function ZoneResolver({ zoneId, isSheet, children }: Props): ReactNode {
  const zone = useZones().data?.find(({ id }) => id === zoneId);
  const isLocked = useLockedZoneIds().has(zoneId);
  if (zone && !isLocked) return children(zone);

  const title = zone?.displayName ?? 'Domain';
  const state = <UnavailableZone lockedZone={zone} />;
  if (isSheet) return <Sheet title={title}>{state}</Sheet>;
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScrollView>{state}</ScreenScrollView>
    </Screen>
  );
}

/** Every route about one zone renders through this, so a deep link meets the same free-tier rule as the list. */
export function ZoneGate(props: Props): ReactNode {
  return (
    <SessionGate>
      <ZoneResolver {...props} />
    </SessionGate>
  );
}
