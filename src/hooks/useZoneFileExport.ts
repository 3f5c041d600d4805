import { listDnsRecords } from '@/cloudflare/dnsRecords';
import type { Zone } from '@/cloudflare/zones';
import type { DnsRecord } from '@/dns/types';
import { formatZoneFile } from '@/dns/zone-file/formatZoneFile';
import { UserFacingError } from '@/lib/errors';
import { getDnsRecordsKey } from '@/query/queryKeys';
import { useIsOffline } from './useIsOffline';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useWrite, type Write } from './useWrite';

/** Opens the share sheet with the zone's current records, or with its cached records while offline. */
export function useZoneFileExport(zone: Zone): Write<void> {
  const { services, queryCache } = useRuntime();
  const { credential, client } = useSession();
  const isOffline = useIsOffline();

  return useWrite(async () => {
    const queryKey = getDnsRecordsKey(credential.id, zone.id);
    if (!isOffline)
      await queryCache.replaceData(
        queryKey,
        await listDnsRecords(client, zone.id),
      );

    const state = queryCache.queryClient.getQueryState<DnsRecord[]>(queryKey);
    if (!state?.data)
      throw new UserFacingError(
        'These records aren’t loaded yet. Export them when you’re back online.',
      );
    await services.files.shareTextFile(
      `${zone.name}.txt`,
      formatZoneFile(state.data, zone.name, new Date(state.dataUpdatedAt)),
    );
  });
}
