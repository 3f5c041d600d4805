import { useStore } from 'zustand';
import { useStores } from './useRuntime';

/** `covered` hides the content while the app is not in front; `locked` also requires authentication. */
export function useLockStatus(): 'open' | 'covered' | 'locked' {
  const stores = useStores();
  const isEnabled = useStore(stores.settings, state => state.biometricLock);
  return useStore(stores.lock, ({ isAuthenticated, appStatus }) => {
    if (!isEnabled) return 'open';
    if (!isAuthenticated) return 'locked';
    // iOS shows an `inactive` app in the app switcher, where the native blur does not reach open sheets.
    return appStatus === 'active' ? 'open' : 'covered';
  });
}
