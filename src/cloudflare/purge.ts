import { z } from 'zod';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';
import { hasErrorKind } from './errors';

// The most entries that every plan accepts in one request.
const PURGE_BATCH_SIZE = 100;

/** The field of the request body. `files` holds URLs. */
export type PurgeKind = 'files' | 'hosts' | 'tags' | 'prefixes';

type PurgeRequest = { kind: PurgeKind; entries: string[] };

type PurgeOutcome = {
  /** The entries whose purge Cloudflare did not confirm. */
  failedEntries: string[];
  lastError?: unknown;
};

async function sendPurge(
  client: CloudflareClient,
  zoneId: string,
  body: object,
): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: encodePath`/zones/${zoneId}/purge_cache`,
    body,
    rateLimit: 'purge',
    permission: 'cache',
    schema: z.unknown(),
  });
}

export function purgeEverything(
  client: CloudflareClient,
  zoneId: string,
): Promise<void> {
  return sendPurge(client, zoneId, { purge_everything: true });
}

/** Sends `entries` one batch at a time. `onProgress` gets the number of entries sent so far. */
export async function purgeEntries(
  client: CloudflareClient,
  zoneId: string,
  { kind, entries }: PurgeRequest,
  onProgress?: (sentCount: number) => void,
): Promise<PurgeOutcome> {
  const outcome: PurgeOutcome = { failedEntries: [] };
  for (let offset = 0; offset < entries.length; offset += PURGE_BATCH_SIZE) {
    const batch = entries.slice(offset, offset + PURGE_BATCH_SIZE);
    try {
      await sendPurge(client, zoneId, { [kind]: batch });
    } catch (error) {
      // Any other error, such as a missing permission, would fail the remaining batches too.
      if (!hasErrorKind(error, 'validation', 'server')) {
        return {
          failedEntries: outcome.failedEntries.concat(entries.slice(offset)),
          lastError: error,
        };
      }
      outcome.failedEntries.push(...batch);
      outcome.lastError = error;
    }
    onProgress?.(offset + batch.length);
  }
  return outcome;
}
