import type { Services } from '@/services/types';
import { createConnectivityStore } from './connectivityStore';
import { createCredentialStore } from './credentialStore';
import { createDnsHistoryStore } from './dnsHistoryStore';
import { createDnsReviewStore } from './dnsReviewStore';
import { createEntitlementStore } from './entitlementStore';
import { createLockStore } from './lockStore';
import { createRecentSearchStore } from './recentSearchStore';
import { createSecurityLevelStore } from './securityLevelStore';
import { createSelectionStore } from './selectionStore';
import { createSettingsStore } from './settingsStore';
import { createSheetStore } from './sheetStore';
import { createToastStore } from './toastStore';
import { createWidgetStore } from './widgetStore';

export type Stores = {
  connectivity: ReturnType<typeof createConnectivityStore>;
  credentials: ReturnType<typeof createCredentialStore>;
  dnsHistory: ReturnType<typeof createDnsHistoryStore>;
  dnsReview: ReturnType<typeof createDnsReviewStore>;
  entitlement: ReturnType<typeof createEntitlementStore>;
  lock: ReturnType<typeof createLockStore>;
  recentSearches: ReturnType<typeof createRecentSearchStore>;
  securityLevels: ReturnType<typeof createSecurityLevelStore>;
  selections: ReturnType<typeof createSelectionStore>;
  settings: ReturnType<typeof createSettingsStore>;
  sheets: ReturnType<typeof createSheetStore>;
  toasts: ReturnType<typeof createToastStore>;
  widgets: ReturnType<typeof createWidgetStore>;
};

export function createStores({ storage, clock }: Services): Stores {
  const credentials = createCredentialStore(storage);
  return {
    connectivity: createConnectivityStore(),
    credentials,
    dnsHistory: createDnsHistoryStore(
      storage,
      credentials.getState().hasCredential,
    ),
    dnsReview: createDnsReviewStore(),
    entitlement: createEntitlementStore(storage),
    lock: createLockStore(clock),
    recentSearches: createRecentSearchStore(storage),
    securityLevels: createSecurityLevelStore(storage),
    selections: createSelectionStore(),
    settings: createSettingsStore(storage),
    sheets: createSheetStore(),
    toasts: createToastStore(),
    widgets: createWidgetStore(storage),
  };
}

export async function hydrateStores(stores: Stores): Promise<void> {
  await Promise.all(
    Object.values(stores).map(store =>
      'hydrate' in store ? store.hydrate() : undefined,
    ),
  );
}

/** Removes what the stores hold about a credential, except the credential itself. */
export async function removeCredentialData(
  stores: Stores,
  credentialId: string,
): Promise<void> {
  await Promise.all([
    stores.dnsHistory.getState().removeCredentialData(credentialId),
    stores.securityLevels.getState().removeCredentialData(credentialId),
    stores.settings.getState().removeCredentialData(credentialId),
    stores.widgets.getState().removeCredentialData(credentialId),
    // A search spans all credentials, so any entry may name this one's records.
    stores.recentSearches.getState().clearSearches(),
  ]);
}
