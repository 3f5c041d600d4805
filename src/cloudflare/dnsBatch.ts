import { z } from 'zod';
import { getChangedProperties, type RecordProperty } from '@/dns/diff';
import { isProxiableType } from '@/dns/recordTypes';
import { encodeTxt } from '@/dns/txt';
import type { DnsRecord, DnsRecordInput, RecordChange } from '@/dns/types';
import { pickProperties } from '@/lib/collections';
import type { CloudflareClient } from './client';
import { createRecordSchema } from './dnsRecords';
import { encodePath } from './encodePath';
import { CloudflareError } from './errors';

export const MAX_BATCH_OPERATIONS = { free: 200, paid: 3500 };

type WireRecord = Partial<Record<RecordProperty | 'id', unknown>>;

/** Maps each setting that `record` has enabled to `value`. The others may not exist for its type or plan. */
function mapEnabledSettings(
  record: DnsRecordInput,
  value: boolean,
): Record<string, boolean> {
  return Object.fromEntries(
    Object.keys(record.settings)
      .filter(name => record.settings[name])
      .map(name => [name, value]),
  );
}

function toWireRecord(record: DnsRecordInput): WireRecord {
  const content =
    record.type === 'TXT' ? encodeTxt(record.content) : record.content;
  return {
    type: record.type,
    name: record.name,
    content: record.data ? undefined : content,
    priority: record.priority,
    data: record.data,
    ttl: record.ttl,
    proxied: isProxiableType(record.type) ? record.proxied : undefined,
    comment: record.comment,
    tags: record.tags,
    settings: mapEnabledSettings(record, true),
  };
}

function toWirePatch(before: DnsRecord, after: DnsRecordInput): WireRecord {
  const record = {
    ...toWireRecord(after),
    // A patch keeps what it omits, so turning a setting off takes an explicit false.
    settings: {
      ...mapEnabledSettings(before, false),
      ...mapEnabledSettings(after, true),
    },
  };
  return {
    id: before.id,
    // The type selects the schema of the other properties, so it is sent although it is unchanged.
    type: before.type,
    ...pickProperties(record, getChangedProperties(before, after)),
  };
}

// Cloudflare refuses to change a record's type, so that update is a delete and a post.
function isPatch(change: RecordChange): boolean {
  return change.before?.type === change.after?.type;
}

/** Counts the operations that `change` takes of a batch's limit. */
export function countOperations(change: RecordChange): number {
  return change.kind === 'update' && !isPatch(change) ? 2 : 1;
}

function buildBatchBody(
  changes: RecordChange[],
): Record<'deletes' | 'patches' | 'posts', WireRecord[]> {
  const deletes: WireRecord[] = [];
  const patches: WireRecord[] = [];
  const posts: WireRecord[] = [];
  for (const change of changes) {
    const { before, after } = change;
    if (before && after && isPatch(change)) {
      patches.push(toWirePatch(before, after));
    } else {
      if (before) deletes.push({ id: before.id });
      if (after) posts.push(toWireRecord(after));
    }
  }
  return { deletes, patches, posts };
}

/** Applies `changes` in one transaction, and returns them with each record as Cloudflare stored it. */
export async function sendDnsBatch(
  client: CloudflareClient,
  zoneId: string,
  changes: RecordChange[],
): Promise<RecordChange<DnsRecord>[]> {
  const recordsSchema = z.array(createRecordSchema(zoneId)).nullish();
  const { result } = await client.sendRequest({
    method: 'POST',
    path: encodePath`/zones/${zoneId}/dns_records/batch`,
    body: buildBatchBody(changes),
    permission: 'dns',
    schema: z.object({ patches: recordsSchema, posts: recordsSchema }),
  });

  // Each result list follows the order of its request list.
  const patchedRecords = (result.patches ?? []).values();
  const postedRecords = (result.posts ?? []).values();
  return changes.map(change => {
    if (change.kind === 'delete') return change;
    const after = (isPatch(change) ? patchedRecords : postedRecords).next()
      .value;
    if (!after) throw new CloudflareError('server');
    return { ...change, after };
  });
}
