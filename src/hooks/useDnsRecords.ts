import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listDnsRecords } from '@/cloudflare/dnsRecords';
import type { Zone } from '@/cloudflare/zones';
import type { DnsRecord, ZoneReference } from '@/dns/types';
import { getDnsRecordsKey } from '@/query/queryKeys';
import { useSession } from './useSession';

export function useDnsRecords(zoneId: string): UseQueryResult<DnsRecord[]> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: getDnsRecordsKey(credential.id, zoneId),
    queryFn: ({ signal }) => listDnsRecords(client, zoneId, { signal }),
  });
}

export function useZoneReference({
  id,
  name,
  isFreePlan,
}: Zone): ZoneReference {
  const { credential } = useSession();
  return { credentialId: credential.id, id, name, isFreePlan };
}
