import {
  getZone,
  requestActivationCheck,
  setZonePaused,
  type Zone,
} from '@/cloudflare/zones';
import { getZonesKey } from '@/query/queryKeys';
import { refetchOnFailure } from '@/query/refetchOnFailure';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';

type ZoneRequests = {
  setPaused: (isPaused: boolean) => Promise<Zone>;
  checkActivation: () => Promise<Zone>;
};

/** Each request resolves to the updated zone, and stores it in the cached zone list. */
export function useZoneRequests(zoneId: string): ZoneRequests {
  const { queryCache } = useRuntime();
  const { credential, client } = useSession();
  const queryKey = getZonesKey(credential.id);

  async function cacheZone(updatedZone: Zone): Promise<Zone> {
    await queryCache.updateData<Zone[]>(queryKey, zones =>
      zones.map(zone => (zone.id === zoneId ? updatedZone : zone)),
    );
    return updatedZone;
  }

  return {
    setPaused: isPaused =>
      refetchOnFailure(
        queryCache,
        queryKey,
        setZonePaused(client, zoneId, isPaused),
      ).then(cacheZone),
    async checkActivation() {
      await requestActivationCheck(client, zoneId);
      return cacheZone(await getZone(client, zoneId));
    },
  };
}
