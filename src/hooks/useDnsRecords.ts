import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listDnsRecords } from '@/cloudflare/dnsRecords';
import type { Zone } from '@/cloudflare/zones';
import type { DnsRecord, ZoneReference } from '@/dns/types';
import { getDnsRecordsKey } from '@/query/queryKeys';
import { useSession, type Session } from './useSession';

export function getDnsRecordsOptions(
  { credential, client }: Session,
  zoneId: string,
): UseQueryOptions<DnsRecord[]> {
  return {
    queryKey: getDnsRecordsKey(credential.id, zoneId),
    queryFn: ({ signal }) => listDnsRecords(client, zoneId, { signal }),
  };
}

export function useDnsRecords(zoneId: string): UseQueryResult<DnsRecord[]> {
  return useQuery(getDnsRecordsOptions(useSession(), zoneId));
}

export function useZoneReference({
  id,
  name,
  isFreePlan,
}: Zone): ZoneReference {
  const { credential } = useSession();
  return { credentialId: credential.id, id, name, isFreePlan };
}
