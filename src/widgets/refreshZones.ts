import { chunk } from 'es-toolkit/array/chunk';
import { hasErrorKind } from '@/cloudflare/errors';
import {
  fetchTrafficSnapshots,
  MAX_ZONES_PER_QUERY,
} from '@/cloudflare/trafficSnapshots';
import { listZones } from '@/cloudflare/zones';
import { UserFacingError } from '@/lib/errors';
import { getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';

/** Saves the snapshots that one query returns, and returns the ids of the zones that Cloudflare refused. */
async function refreshBatch(
  runtime: Runtime,
  credentialId: string,
  zoneIds: string[],
): Promise<string[]> {
  const { updateRefresh } = runtime.stores.widgets.getState();
  try {
    const snapshots = await fetchTrafficSnapshots(
      runtime.clients.getClient(credentialId),
      zoneIds,
      runtime.services.clock.getWallTime(),
    );
    for (const [zoneId, snapshot] of snapshots)
      await updateRefresh(
        { credentialId, zoneId },
        { snapshot, isRefused: false },
      );
    return zoneIds.filter(zoneId => !snapshots.has(zoneId));
  } catch (error) {
    if (
      !hasErrorKind(error, 'missing_permission', 'plan_restricted', 'not_found')
    )
      throw error;
    if (zoneIds.length === 1) return zoneIds;

    // One deleted or forbidden zone fails the whole query.
    const refusedIds = await Promise.all(
      zoneIds.map(zoneId => refreshBatch(runtime, credentialId, [zoneId])),
    );
    return refusedIds.flat();
  }
}

type ZoneRequest = {
  credentialId: string;
  zoneIds: string[];
  hasZoneList: boolean;
};

async function fetchAndSaveSnapshots(
  runtime: Runtime,
  { credentialId, zoneIds, hasZoneList }: ZoneRequest,
): Promise<void> {
  const { clients, queryCache, stores } = runtime;
  const refusedIds: string[] = [];
  for (const batch of chunk(zoneIds, MAX_ZONES_PER_QUERY))
    refusedIds.push(...(await refreshBatch(runtime, credentialId, batch)));

  // GraphQL answers alike for a deleted zone and a missing permission. The zone list tells them apart.
  if (refusedIds.length > 0 || !hasZoneList) {
    const zones = await listZones(clients.getClient(credentialId));
    await queryCache.replaceData(getZonesKey(credentialId), zones);
  }
  for (const zoneId of refusedIds) {
    await stores.widgets
      .getState()
      .updateRefresh({ credentialId, zoneId }, { isRefused: true });
  }
}

/** Refreshes zones of one credential. After a failed request or token refresh, the previous snapshots stay. */
export async function refreshZones(
  runtime: Runtime,
  request: ZoneRequest,
): Promise<void> {
  try {
    await fetchAndSaveSnapshots(runtime, request);
  } catch (error) {
    if (!(error instanceof UserFacingError)) throw error;
  }
}
