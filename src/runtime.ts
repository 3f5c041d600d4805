import {
  createClientRegistry,
  type ClientRegistry,
} from '@/auth/clientRegistry';
import { createKeyedQueue, type KeyedQueue } from '@/lib/createKeyedQueue';
import { createQueryCache, type QueryCache } from '@/query/queryCache';
import { withCacheEviction } from '@/query/withCacheEviction';
import type { Services } from '@/services/types';
import { createStores, hydrateStores, type Stores } from '@/stores/stores';

/** The app's state outside React. The UI and background tasks share one per `Services`. */
export type Runtime = {
  services: Services;
  stores: Stores;
  queryCache: QueryCache;
  clients: ClientRegistry;
  /** Serializes DNS writes and their recovery, keyed by zone id. */
  enqueueZoneTask: KeyedQueue;
  /** Resolves once the persisted stores are loaded. After a rejection, the next call tries again. */
  waitUntilHydrated: () => Promise<void>;
};

const runtimes = new WeakMap<Services, Runtime>();

function createRuntime(services: Services): Runtime {
  const stores = createStores({
    ...services,
    storage: withCacheEviction(services.storage),
  });
  let hydration: Promise<void> | undefined;
  return {
    services,
    stores,
    queryCache: createQueryCache(
      services.storage,
      stores.credentials.getState().hasCredential,
    ),
    clients: createClientRegistry(services, stores),
    enqueueZoneTask: createKeyedQueue(),
    waitUntilHydrated() {
      hydration ??= hydrateStores(stores).finally(() => {
        hydration = undefined;
      });
      return hydration;
    },
  };
}

export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
