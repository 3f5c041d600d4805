import type { Zone } from '@/cloudflare/zones';
import { useAtRiskZoneIds } from '@/hooks/useInsights';
import { usePinnedZoneIds } from '@/hooks/useZones';

export type ZoneFilter = 'all' | 'attention' | 'pinned';

/** Returns the zones behind each filter chip, pinned zones first. `zones` belong to one account. */
export function useZoneGroups(zones: Zone[]): Record<ZoneFilter, Zone[]> {
  const pinnedIds = usePinnedZoneIds();
  const atRiskIds = useAtRiskZoneIds(zones);
  const pinned = zones.filter(zone => pinnedIds.has(zone.id));
  const all = [...pinned, ...zones.filter(zone => !pinnedIds.has(zone.id))];
  return {
    all,
    pinned,
    attention: all.filter(
      zone => zone.status !== 'active' || atRiskIds.has(zone.id),
    ),
  };
}
