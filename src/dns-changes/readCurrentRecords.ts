import { listDnsRecords } from '@/cloudflare/dnsRecords';
import type { DnsRecord, RecordChange, ZoneReference } from '@/dns/types';
import { getDnsRecordsKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';

// Up to this many names, one filtered request per name is faster than listing the zone.
const MAX_FILTERED_NAMES = 2;

/** Reads the records that `changes` affect from Cloudflare, never from the cache, and refreshes the cache with them. */
export async function readCurrentRecords(
  runtime: Runtime,
  zone: ZoneReference,
  changes: RecordChange[],
): Promise<DnsRecord[]> {
  const client = runtime.clients.getClient(zone.credentialId);
  const queryKey = getDnsRecordsKey(zone.credentialId, zone.id);
  const names = new Set(
    changes.flatMap(({ before, after }) =>
      [before?.name ?? [], after?.name ?? []].flat(),
    ),
  );

  if (names.size <= MAX_FILTERED_NAMES) {
    const records = (
      await Promise.all(
        Array.from(names, name => listDnsRecords(client, zone.id, { name })),
      )
    ).flat();
    const ids = new Set(records.map(record => record.id));
    // A missing record may have been renamed rather than deleted; only the whole zone can tell.
    if (changes.every(({ before }) => !before || ids.has(before.id))) {
      await runtime.queryCache.updateData<DnsRecord[]>(
        queryKey,
        cachedRecords => [
          ...cachedRecords.filter(
            ({ id, name }) => !names.has(name) && !ids.has(id),
          ),
          ...records,
        ],
      );
      return records;
    }
  }

  const records = await listDnsRecords(client, zone.id);
  await runtime.queryCache.replaceData(queryKey, records);
  return records;
}
