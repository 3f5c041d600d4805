import pLimit from 'p-limit';
import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { hasErrorKind } from '@/cloudflare/errors';
import { listZones } from '@/cloudflare/zones';
import { getDnsRecordsKey, getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import {
  getCachedZones,
  getUsableCredentials,
  restoreCachedZones,
  type CachedZone,
} from './cachedZones';
import { RATE_LIMIT_WINDOW_MS, reserveRequest } from './requestBudget';
import { assertZoneUnlocked } from './zoneAccess';

/** Older records are stale. By then, the requests that loaded them have left the budget. */
export const RECORDS_MAX_AGE_MS = RATE_LIMIT_WINDOW_MS;

// The client's own limit. Queuing no more than that lets a screen's read go next.
const MAX_CONCURRENT_ZONES = 10;
const MAX_CONSECUTIVE_FAILURES = 8;

/** A zone whose records, or a credential whose zone list, could not be loaded. */
export type LoadFailure = { id: string; name: string; error: unknown };

export type LoadProgress = { completedCount: number; totalCount: number };

type LoadOptions = {
  /** Data that was fetched more recently than this is not fetched again. */
  maxAgeMs: number;
  /** Aborting it starts no further request. */
  signal?: AbortSignal;
  onProgress?: (progress: LoadProgress) => void;
};

async function loadZoneLists(
  runtime: Runtime,
  maxAgeMs: number,
): Promise<LoadFailure[]> {
  const failures = await Promise.all(
    getUsableCredentials(runtime).map(({ id, label }) =>
      runtime.queryCache.queryClient
        .query({
          queryKey: getZonesKey(id),
          queryFn: () => listZones(runtime.clients.getClient(id)),
          staleTime: maxAgeMs,
        })
        .then(
          () => [],
          (error: unknown) => [{ id, name: label, error }],
        ),
    ),
  );
  return failures.flat();
}

/** After a series of failures of one credential, the returned function repeats the last error without a request. */
function createZoneFetcher(
  runtime: Runtime,
  staleUntil: number,
): (zone: CachedZone) => Promise<void> {
  const { queryClient } = runtime.queryCache;
  const errorsByCredential = new Map<string, unknown[]>();
  const getErrors = (id: string): unknown[] => errorsByCredential.get(id) ?? [];

  return async zone => {
    const { credentialId } = zone;
    await assertZoneUnlocked(runtime, zone);

    // A concurrent load may have fetched the zone by now, or may be fetching it.
    const queryKey = getDnsRecordsKey(credentialId, zone.id);
    const state = queryClient.getQueryState(queryKey);
    if (state && state.dataUpdatedAt > staleUntil && !state.error) return;

    if (getErrors(credentialId).length >= MAX_CONSECUTIVE_FAILURES)
      throw getErrors(credentialId).at(-1);
    if (state?.fetchStatus !== 'fetching') reserveRequest(runtime);
    try {
      await queryClient.query({
        queryKey,
        queryFn: () =>
          listDnsRecords(runtime.clients.getClient(credentialId), zone.id),
        staleTime: 0,
      });
      errorsByCredential.delete(credentialId);
    } catch (error) {
      // These two kinds concern one zone and say nothing about the next.
      if (!hasErrorKind(error, 'missing_permission', 'not_found'))
        errorsByCredential.set(credentialId, [
          ...getErrors(credentialId),
          error,
        ]);
      throw error;
    }
  };
}

/** Fetches the missing and stale records of every usable zone into the query cache, oldest first. */
export async function loadZoneRecords(
  runtime: Runtime,
  { maxAgeMs, signal, onProgress }: LoadOptions,
): Promise<LoadFailure[]> {
  const staleUntil = Date.now() - maxAgeMs;
  await restoreCachedZones(runtime);
  const listFailures = await loadZoneLists(runtime, maxAgeMs);

  const fetchZone = createZoneFetcher(runtime, staleUntil);
  const zoneFailures = new Map<string, LoadFailure>();
  const attemptedKeys = new Set<string>();
  const getKey = (zone: CachedZone): string =>
    `${zone.credentialId}/${zone.id}`;

  // A zone that one credential may not read returns in the next pass, with another credential that lists it.
  while (!signal?.aborted) {
    const zones = getCachedZones(runtime)
      .zones.filter(
        zone =>
          zone.updatedAt <= staleUntil && !attemptedKeys.has(getKey(zone)),
      )
      .sort((left, right) => left.updatedAt - right.updatedAt);
    if (zones.length === 0) break;

    const totalCount = attemptedKeys.size + zones.length;
    onProgress?.({ completedCount: attemptedKeys.size, totalCount });
    await pLimit(MAX_CONCURRENT_ZONES).map(zones, async zone => {
      if (signal?.aborted) return;
      await fetchZone(zone).then(
        () => zoneFailures.delete(zone.id),
        (error: unknown) =>
          zoneFailures.set(zone.id, {
            id: zone.id,
            name: zone.displayName,
            error,
          }),
      );
      attemptedKeys.add(getKey(zone));
      onProgress?.({ completedCount: attemptedKeys.size, totalCount });
    });
  }
  return [...listFailures, ...zoneFailures.values()];
}
