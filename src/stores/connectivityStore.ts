import { createStore, type StoreApi } from 'zustand';

type ConnectivityState = {
  /** Whether the device reports a connection. */
  isConnected: boolean;
  /** Whether the latest read got any response from Cloudflare. */
  isReachable: boolean;
};

export function createConnectivityStore(): StoreApi<ConnectivityState> {
  return createStore<ConnectivityState>()(() => ({
    isConnected: true,
    isReachable: true,
  }));
}

export function selectIsOffline(state: ConnectivityState): boolean {
  return !state.isConnected || !state.isReachable;
}
