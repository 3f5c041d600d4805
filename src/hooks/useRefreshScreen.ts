import { useQueryClient } from '@tanstack/react-query';
import { useSession } from './useSession';

/** Returns a pull-to-refresh handler that refetches the mounted queries whose key contains one of `keyParts`. */
export function useRefreshScreen(...keyParts: string[]): () => Promise<void> {
  const queryClient = useQueryClient();
  const { credential } = useSession();
  return () =>
    queryClient.invalidateQueries({
      queryKey: [credential.id],
      predicate: query => keyParts.some(part => query.queryKey.includes(part)),
    });
}
