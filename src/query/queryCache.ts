import {
  experimental_createQueryPersister,
  type AsyncStorage,
} from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { KeyValueStorage } from '@/services/types';

export const QUERY_KEY_PREFIX = 'query';
// Change it when the shape of any cached data changes. Entries with another version are fetched again.
const FORMAT_VERSION = '1';
// Android's AsyncStorage cannot read an entry of more than about 2 MB.
const MAX_ENTRY_BYTES = 1_500_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const DEFAULT_STALE_TIME_MS = 30_000;

/** Spread into the options of a query whose data must stay out of storage. */
export const MEMORY_ONLY = { persister: undefined } as const;

/** Every query key starts with the id of the credential that fetched the data. */
export type QueryCache = {
  queryClient: QueryClient;
  /** Stores freshly fetched `data` in memory and in storage. */
  replaceData: (queryKey: QueryKey, data: unknown) => Promise<void>;
  /** Edits a query's data, if it is cached, in memory and in storage. The data keeps its age. */
  updateData: <Data>(
    queryKey: QueryKey,
    update: (data: Data) => Data,
  ) => Promise<void>;
  /** Loads the stored queries whose key starts with `keyPrefix` into memory, without any request. */
  restoreQueries: (keyPrefix: QueryKey) => Promise<void>;
  removeCredentialData: (credentialId: string) => Promise<void>;
};

function isTooLarge(value: string): boolean {
  if (value.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_ENTRY_BYTES)
    return false;
  return new TextEncoder().encode(value).length > MAX_ENTRY_BYTES;
}

/** `entries` lists only the keys under `keyPrefix`, because the persister parses every entry it is given. */
function createPersisterStorage(
  storage: KeyValueStorage,
  keyPrefix: QueryKey,
): AsyncStorage {
  const storagePrefix = `${QUERY_KEY_PREFIX}-${hashKey(keyPrefix).slice(0, -1)}`;
  return {
    getItem: key => storage.getItem(key),
    removeItem: key => storage.removeItem(key),
    // When the new value cannot be stored, the old copy goes too: a restart would show it as the latest data.
    setItem: (key, value) =>
      isTooLarge(value)
        ? storage.removeItem(key)
        : storage.setItem(key, value).catch(() => storage.removeItem(key)),
    async entries() {
      const keys = (await storage.getAllKeys()).filter(key =>
        key.startsWith(storagePrefix),
      );
      return Promise.all(
        keys.map(async (key): Promise<[string, string]> => [
          key,
          (await storage.getItem(key)) ?? '',
        ]),
      );
    },
  };
}

/** `hasCredential` keeps a write that completes after its credential's removal out of the cache. */
export function createQueryCache(
  storage: KeyValueStorage,
  hasCredential: (credentialId: string) => boolean,
): QueryCache {
  function createPersister(
    keyPrefix: QueryKey,
  ): ReturnType<typeof experimental_createQueryPersister<string>> {
    return experimental_createQueryPersister({
      storage: createPersisterStorage(storage, keyPrefix),
      prefix: QUERY_KEY_PREFIX,
      buster: FORMAT_VERSION,
      maxAge: Infinity,
    });
  }

  const persister = createPersister([]);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        gcTime: Infinity,
        staleTime: DEFAULT_STALE_TIME_MS,
        networkMode: 'offlineFirst',
        retry: false,
      },
      // The default mode would queue an offline write and send it on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const restoreQueries = (keyPrefix: QueryKey): Promise<void> =>
    createPersister(keyPrefix).restoreQueries(queryClient);

  // A read that started before the write would overwrite its result with older data.
  const cancelRead = (queryKey: QueryKey): Promise<void> =>
    queryClient.cancelQueries({ queryKey, exact: true });

  async function writeData(
    queryKey: QueryKey,
    data: unknown,
    updatedAt?: number,
  ): Promise<void> {
    if (!hasCredential(String(queryKey[0]))) return;
    queryClient.setQueryData(queryKey, data, { updatedAt });
    await persister.persistQueryByKey(queryKey, queryClient);
  }

  return {
    queryClient,
    restoreQueries,
    async replaceData(queryKey, data) {
      if (queryClient.isFetching({ queryKey, exact: true }))
        await cancelRead(queryKey);
      await writeData(queryKey, data);
    },
    async updateData<Data>(queryKey: QueryKey, update: (data: Data) => Data) {
      const wasFetching =
        queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching';
      await cancelRead(queryKey);
      if (queryClient.getQueryData(queryKey) === undefined)
        await restoreQueries(queryKey);

      const state = queryClient.getQueryState<Data>(queryKey);
      if (state?.data !== undefined)
        await writeData(queryKey, update(state.data), state.dataUpdatedAt);
      if (wasFetching)
        void queryClient.refetchQueries({ queryKey, exact: true });
    },
    async removeCredentialData(credentialId) {
      const filters = { queryKey: [credentialId] };
      await queryClient.cancelQueries(filters);
      queryClient.removeQueries(filters);
      await persister.removeQueries(filters);
    },
  };
}
