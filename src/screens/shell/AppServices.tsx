import type { ReactNode } from 'react';
import { useEntitlementSync } from '@/hooks/useBilling';
import { useDeviceSubscriptions } from '@/hooks/useDeviceSubscriptions';
import { AppLock } from '../lock/AppLock';

type Props = { children: ReactNode };

/** Runs the app-wide subscriptions, which need hydrated stores, and the app lock. */
export function AppServices({ children }: Props): ReactNode {
  useDeviceSubscriptions();
  useEntitlementSync();
  return (
    <>
      {children}
      <AppLock />
    </>
  );
}
