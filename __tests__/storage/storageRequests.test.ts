import {
  listStorage,
  STORAGE_KINDS,
  type StorageItem,
  type StorageKind,
} from '@/cloudflare/storage';
import { listStorageUsage, mergeUsage } from '@/cloudflare/storageUsage';
import { getTotalSize, sortStorageItems } from '@/screens/storage/storageItems';
import {
  generateStorageItems,
  getAccountStorage,
} from '@dev/fake-cloudflare/fixtures/storage';
import { getFakeAccount } from '../support/accountFixtures';
import { addFault, createTestClient } from '../support/fakeCloudflare';

function listFleetStorage(kind: StorageKind) {
  return listStorage(
    createTestClient('large'),
    getFakeAccount('Fleet Hosting').id,
    kind,
  );
}

async function listBucketsWithUsage() {
  const { items } = await listStorage(
    createTestClient(),
    getFakeAccount().id,
    'r2',
  );
  return mergeUsage(
    items,
    await listStorageUsage(createTestClient(), getFakeAccount().id, 'r2'),
  );
}

function buildItem(name: string, sizeBytes?: number): StorageItem {
  return { id: name, kind: 'd1', name, sizeBytes };
}

it('lists the 21st bucket', async () => {
  getAccountStorage(getFakeAccount()).buckets = generateStorageItems(
    'assets',
    21,
  );

  expect(await listBucketsWithUsage()).toHaveLength(21);
});

it.each([
  ['r2', 1020],
  ['d1', 1010],
  ['kv', 1005],
] as const)('pages the %s list to its end', async (kind, expectedCount) => {
  expect((await listFleetStorage(kind)).items).toHaveLength(expectedCount);
});

it.each(STORAGE_KINDS)(
  'fails instead of shortening the %s list when a later request fails',
  async kind => {
    addFault({ kind: 'server_error', skipCount: 1 });

    await expect(listFleetStorage(kind)).rejects.toMatchObject({
      kind: 'server',
    });
  },
);

it('reports disabled R2 as a result rather than an error', async () => {
  const listing = await listStorage(
    createTestClient('personal'),
    getFakeAccount('Personal').id,
    'r2',
  );

  expect(listing).toEqual({ isEnabled: false, items: [] });
});

it('gives buckets of one name in two jurisdictions their own sizes', async () => {
  getAccountStorage(getFakeAccount()).buckets = [
    { name: 'logs', sizeBytes: 10 },
    { name: 'logs', sizeBytes: 20, jurisdiction: 'eu' },
  ];

  expect(await listBucketsWithUsage()).toMatchObject([
    { jurisdiction: undefined, sizeBytes: 10 },
    { jurisdiction: 'eu', sizeBytes: 20 },
  ]);
});

it('adds the objects of all storage classes of a bucket', async () => {
  getAccountStorage(getFakeAccount()).buckets = [
    {
      name: 'logs',
      sizeBytes: 10,
      entryCount: 1,
      infrequentAccess: { sizeBytes: 20, entryCount: 2 },
    },
  ];

  expect(await listBucketsWithUsage()).toMatchObject([{ entryCount: 3 }]);
});

it('reads database sizes from the analytics API', async () => {
  getAccountStorage(getFakeAccount()).databases = [
    { name: 'orders', sizeBytes: 4096 },
  ];

  expect(
    await listStorageUsage(createTestClient(), getFakeAccount().id, 'd1'),
  ).toMatchObject([{ sizeBytes: 4096 }]);
});

it('prefers a listed size to the peak from analytics', () => {
  expect(
    mergeUsage([buildItem('orders', 5)], [{ id: 'orders', sizeBytes: 9 }]),
  ).toMatchObject([{ sizeBytes: 5 }]);
});

it.each([
  ['name', ['absent', 'Empty', 'large']],
  ['size', ['large', 'Empty', 'absent']],
] as const)('sorts by %s', (order, expected) => {
  const items = [
    buildItem('Empty', 0),
    buildItem('absent'),
    buildItem('large', 9),
  ];

  expect(sortStorageItems(items, order).map(item => item.name)).toEqual(
    expected,
  );
});

it('has no total, rather than zero, when no size is known', () => {
  expect(getTotalSize([buildItem('orders')])).toBeUndefined();
});
