import type { ReactNode } from 'react';
import { useDeviceSubscriptions } from '@/hooks/useDeviceSubscriptions';

type Props = { children: ReactNode };

/** Runs the app-wide subscriptions, which need hydrated stores, and the app lock. */
export function AppServices({ children }: Props): ReactNode {
  useDeviceSubscriptions();
  return children;
}
