import {
  getCachedZones,
  observeCachedZones,
  restoreCachedZones,
} from '@/dns-changes/cachedZones';
import { loadZoneRecords } from '@/dns-changes/loadZoneRecords';
import { RATE_LIMIT_WINDOW_MS } from '@/dns-changes/requestBudget';
import { getDnsRecordsKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import {
  createLoadedRuntime,
  loadStaleZones,
  revokePro,
} from '../support/crossZone';
import {
  addFault,
  getFakeCredential,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';
import { createTestRuntime } from '../support/testRuntime';

const AGENCY_ZONE_COUNT = 24;
const PERSONAL_ZONE_COUNT = 5;

function getLoadedZones(runtime: Runtime) {
  return getCachedZones(runtime).zones.filter(zone => zone.records);
}

it('loads the zones of every saved credential', async () => {
  const { runtime } = await createLoadedRuntime({
    logins: ['agency', 'personal'],
  });

  expect(getLoadedZones(runtime)).toHaveLength(
    AGENCY_ZONE_COUNT + PERSONAL_ZONE_COUNT,
  );
});

it('loads a zone once when two credentials list it', async () => {
  const { runtime } = await createTestRuntime({
    logins: ['agency', 'accountToken'],
    isPro: true,
  });

  await loadStaleZones(runtime);

  expect(getCachedZones(runtime).zones).toHaveLength(AGENCY_ZONE_COUNT);
  expect(getRequests('/dns_records')).toHaveLength(AGENCY_ZONE_COUNT);
});

it('uses another credential for a zone whose records the active one may not read', async () => {
  getFakeCredential('accountToken').scopes = ['zone.read'];
  const { runtime } = await createTestRuntime({
    logins: ['accountToken', 'agency'],
    isPro: true,
  });

  const failures = await loadStaleZones(runtime);

  expect(failures).toEqual([]);
  expect(getLoadedZones(runtime)).toHaveLength(AGENCY_ZONE_COUNT);
});

it('loads only the first 3 zones of the active credential on the free tier', async () => {
  const { runtime } = await createTestRuntime({
    logins: ['personal', 'agency'],
  });

  await loadStaleZones(runtime);

  expect(getRequests('/dns_records')).toHaveLength(3);
  expect(getCachedZones(runtime)).toMatchObject({
    lockedZoneCount: 2,
    excludedCredentialCount: 1,
  });
});

it('stops loading locked zones when Pro lapses during the load', async () => {
  const { runtime } = await createTestRuntime({ isPro: true });

  await loadZoneRecords(runtime, {
    maxAgeMs: 0,
    onProgress: () => revokePro(runtime),
  });

  expect(getRequests('/dns_records')).toHaveLength(3);
});

it.each([
  ['is not the active one', 'personal', 'active', AGENCY_ZONE_COUNT],
  ['is active but not unlocked', 'agency', 'interrupted', PERSONAL_ZONE_COUNT],
  [
    'is active and unlocked',
    'agency',
    'active',
    AGENCY_ZONE_COUNT + PERSONAL_ZONE_COUNT,
  ],
] as const)(
  'applies the biometric rule to a credential that %s',
  async (_case, id, status, expectedCount) => {
    const { runtime } = await createLoadedRuntime({
      logins: ['agency', 'personal'],
    });

    await runtime.stores.credentials
      .getState()
      .updateCredential(id, { requiresBiometrics: true, status });

    expect(getCachedZones(runtime).zones).toHaveLength(expectedCount);
  },
);

it('fetches only the zones that are stale', async () => {
  const { runtime } = await createLoadedRuntime();
  const { id } = getFakeZone('kiln.example');
  runtime.queryCache.queryClient.setQueryData(
    getDnsRecordsKey('agency', id),
    [],
    { updatedAt: 1 },
  );

  await loadStaleZones(runtime);

  expect(getRequests().map(request => request.path)).toEqual([
    `/zones/${id}/dns_records`,
  ]);
});

it('fetches each zone once when a second load starts during the first', async () => {
  const { runtime } = await createTestRuntime({ isPro: true });
  let secondLoad: Promise<unknown> | undefined;

  await loadZoneRecords(runtime, {
    maxAgeMs: 0,
    onProgress({ completedCount }) {
      if (completedCount === 1) secondLoad = loadStaleZones(runtime);
    },
  });
  await secondLoad;

  expect(getRequests('/dns_records')).toHaveLength(AGENCY_ZONE_COUNT);
});

it('reports a failed zone and loads the others', async () => {
  addFault({ kind: 'server_error', path: getFakeZone('kiln.example').id });
  const { runtime } = await createTestRuntime({ isPro: true });

  const failures = await loadStaleZones(runtime);

  expect(failures).toMatchObject([{ name: 'kiln.example' }]);
  expect(getLoadedZones(runtime)).toHaveLength(AGENCY_ZONE_COUNT - 1);
});

it('stops sending requests after a series of failures', async () => {
  addFault({ kind: 'server_error', path: '/dns_records' });
  const { runtime } = await createTestRuntime({
    logins: ['large'],
    isPro: true,
  });

  const failures = await loadStaleZones(runtime);

  expect(failures).toHaveLength(500);
  expect(getRequests('/dns_records').length).toBeLessThan(20);
});

it('starts no request after it is aborted', async () => {
  const { runtime } = await createTestRuntime({ isPro: true });
  const controller = new AbortController();

  await loadZoneRecords(runtime, {
    maxAgeMs: 0,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(getRequests('/dns_records')).toEqual([]);
});

it('keeps repeated loads within half of the rate limit', async () => {
  const { runtime } = await createTestRuntime({
    logins: ['large'],
    isPro: true,
  });

  await loadZoneRecords(runtime, { maxAgeMs: 0 });
  await loadZoneRecords(runtime, { maxAgeMs: 0 });

  expect(getRequests().length).toBeLessThanOrEqual(600);
});

it('has a full budget again in the next window', async () => {
  const { runtime, fakes } = await createLoadedRuntime({ logins: ['large'] });
  fakes.clock.advance(RATE_LIMIT_WINDOW_MS);

  expect(await loadZoneRecords(runtime, { maxAgeMs: 0 })).toEqual([]);
});

it('restores the records after a restart without a request', async () => {
  const { fakes } = await createLoadedRuntime();
  const { runtime } = await createTestRuntime({ fakes, isPro: true });

  await restoreCachedZones(runtime);

  expect(getLoadedZones(runtime)).toHaveLength(AGENCY_ZONE_COUNT);
  expect(getRequests()).toEqual([]);
});

it('publishes one snapshot for a burst of cache updates', async () => {
  const { runtime } = await createLoadedRuntime();
  const onSnapshot = jest.fn();
  jest.useFakeTimers();
  const unsubscribe = observeCachedZones(runtime, onSnapshot);
  onSnapshot.mockClear();

  for (const { id } of getCachedZones(runtime).zones)
    runtime.queryCache.queryClient.setQueryData(
      getDnsRecordsKey('agency', id),
      [],
    );
  jest.runAllTimers();
  unsubscribe();
  jest.useRealTimers();

  expect(onSnapshot).toHaveBeenCalledTimes(1);
});
