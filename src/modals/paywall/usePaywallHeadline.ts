import { useQueryClient } from '@tanstack/react-query';
import {
  FREE_ZONE_LIMIT,
  PRO_FEATURES,
  type ProFeature,
} from '@/billing/freeTier';
import type { Zone } from '@/cloudflare/zones';
import { useActiveCredential } from '@/hooks/useSession';
import { formatCount } from '@/lib/formatNumber';
import { getZonesKey } from '@/query/queryKeys';

const HEADLINES: Record<ProFeature, string> = {
  zones: 'Manage all your domains.',
  credentials: 'Add all your accounts.',
  analytics_range: 'See 7 and 30 days of traffic.',
  firewall_filter: 'Filter firewall events, live.',
  attack_surface: 'See your attack surface.',
  storage: 'See your R2, D1 and KV.',
  widgets: 'Add a widget for every site.',
};

/** Names what the user tapped. `featureParam` comes from the route, so it may be anything. */
export function usePaywallHeadline(featureParam: string | undefined): string {
  const queryClient = useQueryClient();
  const credential = useActiveCredential();
  const feature = PRO_FEATURES.find(candidate => candidate === featureParam);
  const zoneCount =
    (credential &&
      queryClient.getQueryData<Zone[]>(getZonesKey(credential.id))?.length) ??
    0;

  if (feature === 'zones' && zoneCount > FREE_ZONE_LIMIT)
    return `Manage all ${formatCount(zoneCount, 'domain')}.`;
  return feature ? HEADLINES[feature] : 'Get all of Zonelight.';
}
