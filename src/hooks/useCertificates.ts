import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listCertificates, type Certificate } from '@/cloudflare/certificates';
import { useSession } from './useSession';

const CERTIFICATES_STALE_TIME_MS = 5 * 60_000;

export function useCertificates(zoneId: string): UseQueryResult<Certificate[]> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: [credential.id, 'certificates', zoneId],
    queryFn: ({ signal }) => listCertificates(client, zoneId, signal),
    staleTime: CERTIFICATES_STALE_TIME_MS,
  });
}
