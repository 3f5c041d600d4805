import { getCachedZones } from '@/dns-changes/cachedZones';
import { buildHistoryEntries } from '@/dns-changes/historyEntries';
import {
  loadZoneRecords,
  RECORDS_MAX_AGE_MS,
} from '@/dns-changes/loadZoneRecords';
import { FREE_ENTITLEMENT } from '@/billing/types';
import { indexZones } from '@/dns/recordSearch';
import { planReplacement } from '@/dns/replacement';
import type { Runtime } from '@/runtime';
import { cloudflare } from './fakeCloudflare';
import { createTestRuntime, type RuntimeOptions } from './testRuntime';

/** The agency's fixtures use it in 5 records of bluefern.example, kiln.example and northwind.example. */
export const OLD_ADDRESS = '203.0.113.7';
export const NEW_ADDRESS = '198.51.100.42';

export function loadStaleZones(runtime: Runtime) {
  return loadZoneRecords(runtime, { maxAgeMs: RECORDS_MAX_AGE_MS });
}

/** Creates a runtime, by default with Pro, that has the records of every usable zone. Clears the request log. */
export async function createLoadedRuntime(options: RuntimeOptions = {}) {
  const { runtime, fakes } = await createTestRuntime({
    isPro: true,
    ...options,
  });
  await loadStaleZones(runtime);
  // The persister writes each query in a later macrotask.
  await new Promise(resolve => setTimeout(resolve));
  cloudflare.state.requests.length = 0;
  return { runtime, fakes };
}

export function planAddressChanges(runtime: Runtime) {
  const index = indexZones(getCachedZones(runtime).zones);
  return planReplacement(
    index,
    { kind: 'ipv4', value: OLD_ADDRESS },
    NEW_ADDRESS,
  ).changes;
}

export function getHistoryEntries(runtime: Runtime) {
  return buildHistoryEntries(
    Object.values(runtime.stores.dnsHistory.getState().batches),
  );
}

export function revokePro(runtime: Runtime) {
  runtime.stores.entitlement.getState().setEntitlement(FREE_ENTITLEMENT);
}
