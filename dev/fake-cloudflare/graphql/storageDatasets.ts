import { getAccountStorage, type FakeStorageItem } from '../fixtures/storage';
import { createStableUuid } from '../fixtures/values';
import { createStableId } from '../random';
import type { AccountDatasets } from './dataset';

const METADATA_BYTES_PER_OBJECT = 64;

function isSampled(item: FakeStorageItem): boolean {
  return item.sizeBytes !== undefined;
}

function buildBucketGroup(
  { name, jurisdiction }: FakeStorageItem,
  storageClass: string,
  { sizeBytes, entryCount = 0 }: Partial<FakeStorageItem>,
): object {
  return {
    dimensions: {
      bucketName: jurisdiction ? `${jurisdiction}_${name}` : name,
      storageClass,
    },
    max: {
      payloadSize: sizeBytes,
      metadataSize: entryCount * METADATA_BYTES_PER_OBJECT,
      objectCount: entryCount,
    },
  };
}

function buildBucketGroups(bucket: FakeStorageItem): object[] {
  const groups = [buildBucketGroup(bucket, 'Standard', bucket)];
  if (bucket.infrequentAccess)
    groups.push(
      buildBucketGroup(bucket, 'InfrequentAccess', bucket.infrequentAccess),
    );
  return groups;
}

export const STORAGE_DATASETS: AccountDatasets = {
  r2StorageAdaptiveGroups: account =>
    getAccountStorage(account)
      .buckets.filter(isSampled)
      .flatMap(buildBucketGroups),
  d1StorageAdaptiveGroups: account =>
    getAccountStorage(account)
      .databases.filter(isSampled)
      .map(({ name, sizeBytes }) => ({
        dimensions: { databaseId: createStableUuid(name) },
        max: { databaseSizeBytes: sizeBytes },
      })),
  kvStorageAdaptiveGroups: account =>
    getAccountStorage(account)
      .namespaces.filter(isSampled)
      .map(({ name, sizeBytes, entryCount }) => ({
        dimensions: { namespaceId: createStableId(name) },
        max: { byteCount: sizeBytes, keyCount: entryCount },
      })),
};
