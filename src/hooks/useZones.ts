import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getLockedZoneIds } from '@/billing/freeTier';
import { listZones, type Zone } from '@/cloudflare/zones';
import { getZonesKey } from '@/query/queryKeys';
import { useIsPro } from './usePro';
import { useStores } from './useRuntime';
import { useSession } from './useSession';

const ZONES_STALE_TIME_MS = 2 * 60_000;

/** Returns the zones of all the active credential's accounts. */
export function useZones(): UseQueryResult<Zone[]> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: getZonesKey(credential.id),
    queryFn: ({ signal }) => listZones(client, signal),
    staleTime: ZONES_STALE_TIME_MS,
  });
}

export function useLockedZoneIds(): Set<string> {
  const { data: zones } = useZones();
  const isPro = useIsPro();
  return getLockedZoneIds(zones ?? [], isPro);
}

export function usePinnedZoneIds(): Set<string> {
  const { credential } = useSession();
  const pins = useStore(useStores().settings, state => state.pins);
  return new Set(
    pins
      .filter(pin => pin.credentialId === credential.id)
      .map(pin => pin.zoneId),
  );
}
