import type { QueryKey } from '@tanstack/react-query';
import type { QueryCache } from './queryCache';

/** Awaits `write`. If it rejects, Cloudflare may still have applied it, so `queryKey` is fetched again. */
export async function refetchOnFailure<Result>(
  { queryClient }: QueryCache,
  queryKey: QueryKey,
  write: Promise<Result>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    void queryClient.invalidateQueries({ queryKey });
    throw error;
  }
}
