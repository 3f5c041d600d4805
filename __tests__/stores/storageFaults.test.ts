import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { getDnsRecordsKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import {
  buildRecords,
  getGeneratedSeeds,
} from '@dev/fake-cloudflare/fixtures/records';
import type { Fakes } from '@dev/fakes/createFakes';
import { openZone } from '../support/dnsChanges';
import { buildDnsRecord } from '../support/factories';
import { getFakeZone } from '../support/fakeCloudflare';
import { createTestRuntime } from '../support/testRuntime';

async function fillStorageWithCache(runtime: Runtime, fakes: Fakes) {
  await runtime.queryCache.replaceData(
    ['agency', 'filler'],
    'x'.repeat(100_000),
  );
  fakes.storage.maxTotalLength = fakes.storage.getTotalLength();
}

async function restartApp(fakes: Fakes) {
  return (await createTestRuntime({ fakes, logins: [] })).runtime;
}

it('drops the cached copy of a zone that has grown to 20,000 records', async () => {
  const { runtime, fakes } = await createTestRuntime();
  const zone = getFakeZone('tidepool.example');
  const queryKey = getDnsRecordsKey('agency', zone.id);
  await runtime.queryCache.replaceData(queryKey, [buildDnsRecord()]);
  zone.records = buildRecords(zone, getGeneratedSeeds(20_000));

  await runtime.queryCache.replaceData(
    queryKey,
    await listDnsRecords(runtime.clients.getClient('agency'), zone.id),
  );

  expect(await fakes.storage.getAllKeys()).toEqual(['store:credentials']);
});

describe('with storage full of cache', () => {
  it('still saves a credential', async () => {
    const { runtime, fakes } = await createTestRuntime();
    await fillStorageWithCache(runtime, fakes);

    await createTestRuntime({ fakes, logins: ['personal'] });

    expect(
      (await restartApp(fakes)).stores.credentials.getState().credentials,
    ).toHaveLength(2);
  });

  it('still saves a setting', async () => {
    const { runtime, fakes } = await createTestRuntime();
    await fillStorageWithCache(runtime, fakes);

    await runtime.stores.settings.getState().setBiometricLock(true);

    expect(
      (await restartApp(fakes)).stores.settings.getState().biometricLock,
    ).toBe(true);
  });

  it('still saves history', async () => {
    const { runtime, fakes, applyChanges } = await openZone();
    await fillStorageWithCache(runtime, fakes);

    await applyChanges({
      kind: 'create',
      after: buildDnsRecord({ name: 'new.northwind.example' }),
    });

    const { dnsHistory } = (await restartApp(fakes)).stores;
    await dnsHistory.getState().loadAllBatches();
    expect(Object.values(dnsHistory.getState().batches)).toMatchObject([
      { status: 'applied' },
    ]);
  });
});

it('does not start with empty stores when storage cannot be read', async () => {
  const { fakes } = await createTestRuntime();
  jest
    .spyOn(fakes.storage, 'getItem')
    .mockRejectedValue(new Error('database is locked'));

  await expect(restartApp(fakes)).rejects.toThrow(/could not be read/);
});
