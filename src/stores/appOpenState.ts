import type { Stores } from './stores';

/** Whether the app is in front and unlocked. */
export function isAppOpen({ lock, settings }: Stores): boolean {
  const { appStatus, isAuthenticated } = lock.getState();
  const isUnlocked = isAuthenticated || !settings.getState().biometricLock;
  return appStatus === 'active' && isUnlocked;
}

export async function waitUntilAppOpen(stores: Stores): Promise<void> {
  if (isAppOpen(stores)) return;
  await new Promise<void>(resolve => {
    const unsubscribe = stores.lock.subscribe(() => {
      if (!isAppOpen(stores)) return;
      unsubscribe();
      resolve();
    });
  });
}
