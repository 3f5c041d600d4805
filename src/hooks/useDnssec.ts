import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getDnssec, type Dnssec } from '@/cloudflare/dnssec';
import { useSession } from './useSession';

const DNSSEC_STALE_TIME_MS = 5 * 60_000;

export function useDnssec(zoneId: string): UseQueryResult<Dnssec> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: [credential.id, 'dnssec', zoneId],
    queryFn: ({ signal }) => getDnssec(client, zoneId, signal),
    staleTime: DNSSEC_STALE_TIME_MS,
  });
}
