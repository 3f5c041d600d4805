import { createStore, type StateCreator, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from '@/services/types';

export type PersistedStore<State> = StoreApi<State> & {
  /** Loads the stored state. Rejects when it cannot be read, so that defaults never overwrite it. */
  hydrate: () => Promise<void>;
};

type Options<State> = {
  storage: KeyValueStorage;
  name: string;
  /** The format version. Raising it requires a migration and a fixture of the old format. */
  version: number;
  partialize: (state: State) => Partial<State>;
};

/** The `set` passed to `initializer` returns a promise that settles when the state has been written. */
export function createPersistedStore<State>(
  { storage, name, version, partialize }: Options<State>,
  initializer: StateCreator<State, [['zustand/persist', unknown]]>,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(initializer, {
      name: `store:${name}`,
      version,
      storage: createJSONStorage(() => storage),
      partialize,
      skipHydration: true,
    }),
  );

  async function hydrate(): Promise<void> {
    if (!store.persist.hasHydrated()) await store.persist.rehydrate();
    if (!store.persist.hasHydrated())
      throw new Error(`Store "${name}" could not be read from storage`);
  }

  return { ...store, hydrate };
}
