import { z } from 'zod';
import type { CloudflareClient } from './client';
import { getDashboardUrl } from './dashboardUrls';
import { encodePath } from './encodePath';
import { hasErrorCode } from './errors';
import { optionalNumber, optionalString } from './optionalFields';
import { listAllPages } from './pagination';

// The maximum of R2 and KV, and the default of D1.
const STORAGE_PAGE_SIZE = 1000;
const R2_NOT_ENABLED_CODE = 10042;

export const STORAGE_KINDS = ['r2', 'd1', 'kv'] as const;

export type StorageKind = (typeof STORAGE_KINDS)[number];

export type StorageItem = {
  /** A bucket has no id, so it takes its name in the analytics API: `name`, or `eu_name` in the EU. */
  id: string;
  kind: StorageKind;
  name: string;
  createdAt?: string;
  sizeBytes?: number;
  /** The number of objects in a bucket, or of keys in a namespace. */
  entryCount?: number;
  /** A lower-case region code, such as `weur`. */
  region?: string;
  /** Undefined for the default jurisdiction. */
  jurisdiction?: string;
};

/** Only R2 has to be enabled before use. */
export type StorageListing = { isEnabled: boolean; items: StorageItem[] };

const bucketsSchema = z.object({
  buckets: z.array(
    z.object({
      name: z.string(),
      creation_date: optionalString,
      location: optionalString,
    }),
  ),
});

const databaseSchema = z
  .object({
    uuid: z.string(),
    name: optionalString,
    created_at: optionalString,
    file_size: optionalNumber,
    jurisdiction: optionalString,
  })
  .transform((database): StorageItem => ({
    id: database.uuid,
    kind: 'd1',
    name: database.name ?? database.uuid,
    createdAt: database.created_at,
    sizeBytes: database.file_size,
    jurisdiction: database.jurisdiction,
  }));

const namespaceSchema = z
  .object({ id: z.string(), title: z.string(), jurisdiction: optionalString })
  .transform(({ id, title, jurisdiction }): StorageItem => ({
    id,
    kind: 'kv',
    name: title,
    jurisdiction,
  }));

async function listBuckets(
  client: CloudflareClient,
  accountId: string,
  jurisdiction: 'eu' | undefined,
  signal?: AbortSignal,
): Promise<StorageItem[]> {
  const items: StorageItem[] = [];
  let cursor: string | undefined;
  do {
    const { result, resultInfo } = await client.sendRequest({
      path: encodePath`/accounts/${accountId}/r2/buckets`,
      query: { per_page: STORAGE_PAGE_SIZE, cursor },
      headers: { 'cf-r2-jurisdiction': jurisdiction ?? 'default' },
      permission: 'r2',
      schema: bucketsSchema,
      signal,
    });
    for (const { name, creation_date, location } of result.buckets) {
      items.push({
        id: jurisdiction ? `${jurisdiction}_${name}` : name,
        kind: 'r2',
        name,
        createdAt: creation_date,
        region: location?.toLowerCase(),
        jurisdiction,
      });
    }
    cursor = resultInfo.cursor ?? undefined;
  } while (cursor);
  return items;
}

async function listItems(
  client: CloudflareClient,
  accountId: string,
  kind: StorageKind,
  signal?: AbortSignal,
): Promise<StorageItem[]> {
  const request = { permission: kind, pageSize: STORAGE_PAGE_SIZE, signal };
  switch (kind) {
    case 'r2': {
      const lists = await Promise.all([
        listBuckets(client, accountId, undefined, signal),
        listBuckets(client, accountId, 'eu', signal),
      ]);
      return lists.flat();
    }
    case 'd1':
      return listAllPages(client, {
        ...request,
        path: encodePath`/accounts/${accountId}/d1/database`,
        itemSchema: databaseSchema,
      });
    case 'kv':
      return listAllPages(client, {
        ...request,
        path: encodePath`/accounts/${accountId}/storage/kv/namespaces`,
        itemSchema: namespaceSchema,
      });
  }
}

/** Lists an account's buckets, databases or namespaces. Only databases come with a size. */
export async function listStorage(
  client: CloudflareClient,
  accountId: string,
  kind: StorageKind,
  signal?: AbortSignal,
): Promise<StorageListing> {
  try {
    const items = await listItems(client, accountId, kind, signal);
    return { isEnabled: true, items };
  } catch (error) {
    if (kind === 'r2' && hasErrorCode(error, R2_NOT_ENABLED_CODE))
      return { isEnabled: false, items: [] };
    throw error;
  }
}

export function getStorageDashboardUrl(
  accountId: string,
  { id, kind, name, jurisdiction = 'default' }: StorageItem,
): string {
  const segments = {
    r2: ['r2', jurisdiction, 'buckets', name],
    d1: ['workers', 'd1', 'databases', id],
    kv: ['workers', 'kv', 'namespaces', id],
  };
  return getDashboardUrl(accountId, ...segments[kind]);
}
