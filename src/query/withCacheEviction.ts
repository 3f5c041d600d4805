import type { KeyValueStorage } from '@/services/types';
import { QUERY_KEY_PREFIX } from './queryCache';

/** Returns storage for the user's own data. When it is full, the query cache, which can be fetched again, gives way. */
export function withCacheEviction(storage: KeyValueStorage): KeyValueStorage {
  async function evictQueries(): Promise<void> {
    const keys = await storage.getAllKeys();
    await Promise.all(
      keys
        .filter(key => key.startsWith(QUERY_KEY_PREFIX))
        .map(key => storage.removeItem(key)),
    );
  }

  return {
    getItem: key => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    removeItem: key => storage.removeItem(key),
    // The platforms have no common error code for full storage, so any failed write is tried once more.
    setItem: (key, value) =>
      storage.setItem(key, value).catch(async () => {
        await evictQueries();
        await storage.setItem(key, value);
      }),
  };
}
