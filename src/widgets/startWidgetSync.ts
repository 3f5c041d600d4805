import { hashKey } from '@tanstack/react-query';
import { getZonesKey } from '@/query/queryKeys';
import type { Runtime } from '@/runtime';
import { isAppOpen } from '@/stores/appOpenState';
import { requestWidgetSync } from './syncWidgets';

const DUE_CHECK_INTERVAL_MS = 60_000;

/** Keeps the widgets current while the app's UI is mounted. Returns the function that stops it. */
export function startWidgetSync(runtime: Runtime): () => void {
  const { stores, queryCache } = runtime;

  function requestSync(): void {
    requestWidgetSync(runtime, {
      isAppOpen: isAppOpen(stores),
      isConnected: stores.connectivity.getState().isConnected,
    });
  }

  const unsubscribers = [
    stores.credentials.subscribe(requestSync),
    stores.entitlement.subscribe(requestSync),
    stores.lock.subscribe(requestSync),
    stores.settings.subscribe(requestSync),
    stores.connectivity.subscribe((state, previousState) => {
      if (state.isConnected && !previousState.isConnected) requestSync();
    }),
    queryCache.queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      const { queryKey, queryHash } = event.query;
      if (queryHash === hashKey(getZonesKey(queryKey[0]))) requestSync();
    }),
  ];
  const timer = setInterval(requestSync, DUE_CHECK_INTERVAL_MS);
  requestSync();

  return () => {
    clearInterval(timer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
