import { FREE_ENTITLEMENT, type Entitlement } from '@/billing/types';
import type { KeyValueStorage } from '@/services/types';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

type EntitlementState = {
  /** The store's last answer. It stays in force until the store gives another. */
  entitlement: Entitlement;
  setEntitlement: (entitlement: Entitlement) => void;
};

export function createEntitlementStore(
  storage: KeyValueStorage,
): PersistedStore<EntitlementState> {
  return createPersistedStore<EntitlementState>(
    {
      storage,
      name: 'entitlement',
      version: 1,
      partialize: ({ entitlement }) => ({ entitlement }),
    },
    set => ({
      entitlement: FREE_ENTITLEMENT,
      setEntitlement: entitlement => set({ entitlement }),
    }),
  );
}
