import { getRuntime, type Runtime } from '@/runtime';
import { useServices } from '@/services/ServicesContext';
import type { Stores } from '@/stores/stores';

export function useRuntime(): Runtime {
  return getRuntime(useServices());
}

/** Read a store with zustand's hook: `useStore(useStores().settings, state => state.theme)`. */
export function useStores(): Stores {
  return useRuntime().stores;
}
