import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { MEMORY_ONLY } from '@/query/queryCache';
import { useStores } from './useRuntime';
import { useSession } from './useSession';

const PROBE_INTERVAL_MS = 5000;

/** Polls while the device is connected but Cloudflare does not answer. Any response ends the offline state. */
export function useReachabilityProbe(): void {
  const { credential, client } = useSession();
  const isUnreachable = useStore(
    useStores().connectivity,
    state => state.isConnected && !state.isReachable,
  );
  useQuery({
    ...MEMORY_ONLY,
    queryKey: [credential.id, 'reachability'],
    queryFn: () => client.sendProbe().then(() => null),
    initialData: null,
    staleTime: Infinity,
    refetchInterval: isUnreachable && PROBE_INTERVAL_MS,
  });
}
