import { z } from 'zod';
import { getRecordFields, getRecordType } from '@/dns/recordTypes';
import { decodeTxt } from '@/dns/txt';
import { AUTO_TTL, type DnsRecord, type FieldValue } from '@/dns/types';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';
import { listAllPages } from './pagination';

// One page holds every zone below the Enterprise plan, whose quota is at most 3,500 records.
const RECORD_PAGE_SIZE = 5000;

const wireRecordSchema = z.object({
  id: z.string(),
  type: z.string(),
  name: z.string(),
  content: z.string().nullish(),
  ttl: z.number().nullish(),
  proxied: z.boolean().nullish(),
  priority: z.number().nullish(),
  data: z.record(z.string(), z.unknown()).nullish(),
  comment: z.string().nullish(),
  tags: z.array(z.string()).nullish(),
  settings: z.record(z.string(), z.unknown()).nullish(),
  meta: z
    .object({
      read_only: z.boolean().nullish(),
      email_routing: z.boolean().nullish(),
    })
    .nullish(),
  modified_on: z.string().nullish(),
});

function filterValues<Value>(
  source: Record<string, unknown>,
  isValue: (value: unknown) => value is Value,
): Record<string, Value> {
  const result: Record<string, Value> = {};
  for (const [key, value] of Object.entries(source)) {
    if (isValue(value)) result[key] = value;
  }
  return result;
}

function isFieldValue(value: unknown): value is FieldValue {
  return typeof value === 'string' || typeof value === 'number';
}

function toDnsRecord(
  wire: z.infer<typeof wireRecordSchema>,
  zoneId: string,
): DnsRecord {
  const content = wire.content ?? '';
  const record: DnsRecord = {
    id: wire.id,
    zoneId,
    type: wire.type,
    name: wire.name.toLowerCase(),
    content: wire.type === 'TXT' ? decodeTxt(content) : content,
    ttl: wire.ttl ?? AUTO_TTL,
    proxied: wire.proxied ?? false,
    comment: wire.comment ?? '',
    tags: wire.tags ?? [],
    settings: filterValues(
      wire.settings ?? {},
      value => typeof value === 'boolean',
    ),
    modifiedOn: wire.modified_on ?? '',
    isReadOnly: Boolean(wire.meta?.read_only || wire.meta?.email_routing),
  };
  // Cloudflare repeats some values, such as an SRV priority, in both locations. Only the writable one is kept.
  const fields = getRecordFields(wire.type);
  if (
    typeof wire.priority === 'number' &&
    fields.some(field => field.path === 'priority')
  )
    record.priority = wire.priority;
  if (
    wire.data &&
    (!getRecordType(wire.type) ||
      fields.some(field => field.path.startsWith('data.')))
  ) {
    record.data = filterValues(wire.data, isFieldValue);
  }
  return record;
}

export function createRecordSchema(zoneId: string): z.ZodType<DnsRecord> {
  return wireRecordSchema.transform(wire => toDnsRecord(wire, zoneId));
}

/** Lists all records of a zone, or those whose full name is `options.name`. */
export function listDnsRecords(
  client: CloudflareClient,
  zoneId: string,
  options: { name?: string; signal?: AbortSignal } = {},
): Promise<DnsRecord[]> {
  return listAllPages(client, {
    path: encodePath`/zones/${zoneId}/dns_records`,
    query: { 'name.exact': options.name },
    permission: 'dns',
    itemSchema: createRecordSchema(zoneId),
    pageSize: RECORD_PAGE_SIZE,
    signal: options.signal,
  });
}
