import { FREE_ENTITLEMENT, type Entitlement } from '@/billing/types';
import type { KeyValueStorage } from '@/services/types';
import {
  createPersistedStore,
  type PersistedStore,
} from './createPersistedStore';

type EntitlementState = {
  /** The app store's last answer. It stays in force until the store gives another. */
  entitlement: Entitlement;
  setEntitlement: (entitlement: Entitlement) => void;
  /** Stores the fetched entitlement, unless a purchase or a later check has made it outdated. */
  recheck: (fetchEntitlement: () => Promise<Entitlement>) => Promise<void>;
};

export function createEntitlementStore(
  storage: KeyValueStorage,
): PersistedStore<EntitlementState> {
  let latestRevision = 0;
  return createPersistedStore<EntitlementState>(
    {
      storage,
      name: 'entitlement',
      version: 1,
      partialize: ({ entitlement }) => ({ entitlement }),
    },
    set => ({
      entitlement: FREE_ENTITLEMENT,
      setEntitlement(entitlement) {
        latestRevision += 1;
        set({ entitlement });
      },
      async recheck(fetchEntitlement) {
        latestRevision += 1;
        const revision = latestRevision;
        const entitlement = await fetchEntitlement();
        if (revision === latestRevision) await set({ entitlement });
      },
    }),
  );
}
