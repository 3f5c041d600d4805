import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getSslMode, type SslMode } from '@/cloudflare/zoneSettings';
import { useSession } from './useSession';

// Every visible zone row costs one request, so scrolling back must not repeat it.
const SSL_MODE_STALE_TIME_MS = 15 * 60_000;

export function useSslMode(zoneId: string): UseQueryResult<SslMode> {
  const { credential, client } = useSession();
  return useQuery({
    queryKey: [credential.id, 'ssl-mode', zoneId],
    queryFn: ({ signal }) => getSslMode(client, zoneId, signal),
    staleTime: SSL_MODE_STALE_TIME_MS,
  });
}
