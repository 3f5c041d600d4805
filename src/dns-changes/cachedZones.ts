import {
  partialMatchKey,
  type QueryCacheNotifyEvent,
  type QueryKey,
} from '@tanstack/react-query';
import throttle from 'es-toolkit/compat/throttle';
import { hasErrorKind } from '@/cloudflare/errors';
import type { Zone } from '@/cloudflare/zones';
import type { DnsRecord, ZoneReference } from '@/dns/types';
import { MEMORY_ONLY } from '@/query/queryCache';
import { getDnsRecordsKey, getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import type { Credential } from '@/stores/credentialStore';
import { getListedZones, getUnlockedCredentials } from './zoneAccess';

// A snapshot visits every zone, so one snapshot per loaded zone would make a full load quadratic.
const SNAPSHOT_INTERVAL_MS = 200;

/** It is a `ZoneReference`, with the credential that reads and writes the zone. */
export type CachedZone = Zone &
  ZoneReference & {
    /** Undefined when the records are not cached. */
    records: DnsRecord[] | undefined;
    /** When `records` were fetched, in epoch milliseconds; 0 when they are not cached. */
    updatedAt: number;
  };

export type CachedZones = {
  /** Every usable zone of every usable credential, each once. */
  zones: CachedZone[];
  credentialIds: string[];
  /** False until the persisted entries are in memory. */
  isRestored: boolean;
  lockedZoneCount: number;
  /** Counts the saved credentials that are locked or signed out. */
  excludedCredentialCount: number;
  /** Counts the usable credentials whose zone list is not cached. */
  unlistedCredentialCount: number;
};

function getRestorationKey(credentialId: string): QueryKey {
  return [credentialId, 'records-restored'];
}

export function getUsableCredentials(runtime: Runtime): Credential[] {
  return getUnlockedCredentials(runtime).filter(
    credential => credential.status !== 'rejected',
  );
}

/** Of several credentials that list one zone, the first with the highest `priority` is used. */
function readCachedZone(
  { queryCache }: Runtime,
  credentialId: string,
  zone: Zone,
): { cachedZone: CachedZone; priority: number } {
  const state = queryCache.queryClient.getQueryState<DnsRecord[]>(
    getDnsRecordsKey(credentialId, zone.id),
  );
  const hasAccess = !hasErrorKind(
    state?.error,
    'missing_permission',
    'not_found',
  );
  const records = hasAccess ? state?.data : undefined;
  const updatedAt = state && records ? state.dataUpdatedAt : 0;
  return {
    cachedZone: { ...zone, credentialId, records, updatedAt },
    priority: Number(hasAccess) + Number(records !== undefined),
  };
}

/** Returns a snapshot of what is in memory. Call `restoreCachedZones` first to include persisted entries. */
export function getCachedZones(runtime: Runtime): CachedZones {
  const credentials = getUsableCredentials(runtime);
  const candidates = new Map<string, ReturnType<typeof readCachedZone>>();
  let lockedZoneCount = 0;
  let unlistedCredentialCount = 0;

  for (const credential of credentials) {
    const { zones, lockedIds } = getListedZones(runtime, credential.id);
    lockedZoneCount += lockedIds.size;
    if (!zones) unlistedCredentialCount += 1;
    for (const zone of zones ?? []) {
      if (lockedIds.has(zone.id)) continue;
      const candidate = readCachedZone(runtime, credential.id, zone);
      if (candidate.priority > (candidates.get(zone.id)?.priority ?? -1))
        candidates.set(zone.id, candidate);
    }
  }

  return {
    zones: Array.from(candidates.values(), ({ cachedZone }) => cachedZone),
    credentialIds: credentials.map(({ id }) => id),
    isRestored: credentials.every(({ id }) => {
      const state = runtime.queryCache.queryClient.getQueryState(
        getRestorationKey(id),
      );
      return state !== undefined && state.status !== 'pending';
    }),
    lockedZoneCount,
    excludedCredentialCount:
      runtime.stores.credentials.getState().credentials.length -
      credentials.length,
    unlistedCredentialCount,
  };
}

/** Reads the persisted zone lists and records into memory, once per credential. Sends no request. */
export async function restoreCachedZones(runtime: Runtime): Promise<void> {
  const { queryClient, restoreQueries } = runtime.queryCache;
  // When storage cannot be read, its zones count as not cached.
  await Promise.allSettled(
    getUsableCredentials(runtime).map(({ id }) =>
      queryClient.query({
        ...MEMORY_ONLY,
        queryKey: getRestorationKey(id),
        queryFn: () =>
          Promise.all([
            restoreQueries(getZonesKey(id)),
            restoreQueries(getDnsRecordsKey(id)),
          ]),
        staleTime: 'static',
        networkMode: 'always',
      }),
    ),
  );
}

function affectsSnapshot({
  type,
  query: { queryKey },
}: QueryCacheNotifyEvent): boolean {
  const credentialId = String(queryKey[0]);
  return (
    (type === 'updated' || type === 'removed') &&
    [getZonesKey(credentialId), getDnsRecordsKey(credentialId)].some(prefix =>
      partialMatchKey(queryKey, prefix),
    )
  );
}

/** Restores the persisted entries, and calls `onSnapshot` now and after every change. Returns the unsubscribe function. */
export function observeCachedZones(
  runtime: Runtime,
  onSnapshot: (snapshot: CachedZones) => void,
): () => void {
  const { stores, queryCache } = runtime;
  const publishSnapshot = (): void => onSnapshot(getCachedZones(runtime));
  // Cache events can fire while a component renders, so none is published synchronously.
  const scheduleSnapshot = throttle(publishSnapshot, SNAPSHOT_INTERVAL_MS, {
    leading: false,
  });

  function handleAccessChange(): void {
    publishSnapshot();
    void restoreCachedZones(runtime).then(publishSnapshot);
  }

  const unsubscribeFunctions = [
    stores.credentials.subscribe(handleAccessChange),
    stores.settings.subscribe(handleAccessChange),
    stores.entitlement.subscribe(handleAccessChange),
    queryCache.queryClient.getQueryCache().subscribe(event => {
      if (affectsSnapshot(event)) scheduleSnapshot();
    }),
  ];
  handleAccessChange();

  return () => {
    scheduleSnapshot.cancel();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
