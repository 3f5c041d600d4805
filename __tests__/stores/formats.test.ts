import { createFakes } from '@dev/fakes/createFakes';
import { createTestRuntime } from '../support/testRuntime';
import storageV1 from './fixtures/storage-v1.json';

/** The fixture is what a released version stored. Never edit it; add a migration and a new fixture. */
async function loadFixture() {
  const fakes = createFakes();
  for (const [key, value] of Object.entries(storageV1))
    fakes.storage.entries.set(key, JSON.stringify(value));
  const { runtime } = await createTestRuntime({ fakes, logins: [] });
  return runtime.stores;
}

const STORE_KEYS = [
  ['credentials', 'store:credentials'],
  ['entitlement', 'store:entitlement'],
  ['recentSearches', 'store:recent-searches'],
  ['securityLevels', 'store:security-levels'],
  ['settings', 'store:settings'],
  ['widgets', 'store:widgets'],
] as const;

it.each(STORE_KEYS)(
  'loads version 1 of the %s store',
  async (storeName, key) => {
    const stores = await loadFixture();

    expect(stores[storeName].getState()).toMatchObject(storageV1[key].state);
  },
);

it('loads version 1 of the DNS history', async () => {
  const { dnsHistory } = await loadFixture();

  await dnsHistory.getState().loadAllBatches();

  expect(Object.values(dnsHistory.getState().batches)).toEqual([
    storageV1['dns-history:o1/c1/z1/b1'].batch,
  ]);
});

it('has a fixture for every persisted store', async () => {
  const persistedNames = Object.entries(await loadFixture()).flatMap(
    ([name, store]) => ('hydrate' in store ? [name] : []),
  );

  expect(persistedNames).toEqual(STORE_KEYS.map(([name]) => name));
});
