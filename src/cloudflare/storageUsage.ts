import { z } from 'zod';
import { queryAccountAnalytics } from './accountAnalytics';
import type { CloudflareClient } from './client';
import type { StorageItem, StorageKind } from './storage';

const RANGE_MS = 24 * 3_600_000;

/** The peak of the last 24 hours. `id` is that of the `StorageItem`. */
export type StorageUsage = {
  id: string;
  sizeBytes: number;
  entryCount?: number;
};

// The aliases give the groups of all three datasets one shape.
const DATASETS: Record<StorageKind, { name: string; selection: string }> = {
  r2: {
    name: 'r2StorageAdaptiveGroups',
    selection:
      'dimensions { id: bucketName storageClass } max { sizeBytes: payloadSize metadataBytes: metadataSize entryCount: objectCount }',
  },
  d1: {
    name: 'd1StorageAdaptiveGroups',
    selection:
      'dimensions { id: databaseId } max { sizeBytes: databaseSizeBytes }',
  },
  kv: {
    name: 'kvStorageAdaptiveGroups',
    selection:
      'dimensions { id: namespaceId } max { sizeBytes: byteCount entryCount: keyCount }',
  },
};

const usageSchema = z.object({
  groups: z.array(
    z.object({
      dimensions: z.object({ id: z.string() }),
      max: z.object({
        sizeBytes: z.number(),
        metadataBytes: z.number().default(0),
        entryCount: z.number().optional(),
      }),
    }),
  ),
});

function buildUsageQuery(kind: StorageKind): string {
  const { name, selection } = DATASETS[kind];
  return `
    query GetStorageUsage($accountId: string!, $start: Time!, $end: Time!) {
      viewer {
        accounts(filter: {accountTag: $accountId}) {
          groups: ${name}(limit: 10000, filter: {datetime_geq: $start, datetime_leq: $end}) { ${selection} }
        }
      }
    }`;
}

/** Each kind has its own request, because one refused dataset fails a whole query. */
export async function listStorageUsage(
  client: CloudflareClient,
  accountId: string,
  kind: StorageKind,
  signal?: AbortSignal,
): Promise<StorageUsage[]> {
  const { groups } = await queryAccountAnalytics(client, {
    query: buildUsageQuery(kind),
    variables: { accountId },
    startTime: Date.now() - RANGE_MS,
    schema: usageSchema,
    signal,
  });

  // A bucket has one group per storage class.
  const usageById = new Map<string, StorageUsage>();
  for (const { dimensions, max } of groups) {
    const { id } = dimensions;
    const usage = usageById.get(id) ?? { id, sizeBytes: 0 };
    usage.sizeBytes += max.sizeBytes + max.metadataBytes;
    if (max.entryCount !== undefined)
      usage.entryCount = (usage.entryCount ?? 0) + max.entryCount;
    usageById.set(id, usage);
  }
  return [...usageById.values()];
}

/** Adds sizes and counts to `items`. A size from the list is current, so it takes precedence. */
export function mergeUsage(
  items: StorageItem[],
  usages: StorageUsage[],
): StorageItem[] {
  const usageById = new Map(usages.map(usage => [usage.id, usage]));
  return items.map(item =>
    item.sizeBytes === undefined
      ? { ...item, ...usageById.get(item.id) }
      : item,
  );
}
