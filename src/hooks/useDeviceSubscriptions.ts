import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { recoverPendingChanges } from '@/dns-changes/pendingBatches';
import { useIsOffline } from './useIsOffline';
import { useRuntime } from './useRuntime';

/** Feeds the device's network and app state into the stores and TanStack Query. */
export function useDeviceSubscriptions(): void {
  const runtime = useRuntime();
  const { services, stores } = runtime;
  const isOffline = useIsOffline();

  useEffect(
    () =>
      services.network.subscribe(isConnected =>
        stores.connectivity.setState({ isConnected, isReachable: true }),
      ),
    [services, stores],
  );

  useEffect(
    () =>
      services.appState.subscribe(status => {
        stores.lock.getState().setAppStatus(status);
        focusManager.setFocused(status !== 'background');
      }),
    [services, stores],
  );

  useEffect(() => {
    onlineManager.setOnline(!isOffline);
    if (!isOffline) void recoverPendingChanges(runtime);
  }, [runtime, isOffline]);
}
