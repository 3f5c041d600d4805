import { z } from 'zod';
import { compareStrings } from '@/lib/collections';
import type { CloudflareClient } from './client';
import { hasErrorKind } from './errors';
import { listAllPages } from './pagination';
import type { Zone } from './zones';

const ACCOUNT_PAGE_SIZE = 50;

export type Account = { id: string; name: string };

/** Lists the accounts that the credential may read. A token limited to zones may read none. */
export async function listAccounts(
  client: CloudflareClient,
  signal?: AbortSignal,
): Promise<Account[]> {
  try {
    return await listAllPages(client, {
      path: '/accounts',
      permission: 'accountSettings',
      itemSchema: z.object({ id: z.string(), name: z.string().catch('') }),
      pageSize: ACCOUNT_PAGE_SIZE,
      signal,
    });
  } catch (error) {
    if (hasErrorKind(error, 'missing_permission')) return [];
    throw error;
  }
}

/** Returns the union of `listedAccounts` and the owners of `zones`, ordered by name. */
export function mergeAccounts(
  listedAccounts: Account[],
  zones: Zone[],
): Account[] {
  const namesById = new Map(
    zones.map(zone => [zone.accountId, zone.accountName]),
  );
  for (const account of listedAccounts) namesById.set(account.id, account.name);
  return Array.from(namesById, ([id, name]) => ({
    id,
    name: name || 'Unnamed account',
  })).sort((left, right) =>
    compareStrings(left.name.toLowerCase(), right.name.toLowerCase()),
  );
}
