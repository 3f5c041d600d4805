import type { ReactNode } from 'react';
import { useReachabilityProbe } from '@/hooks/useReachabilityProbe';
import { useServices } from '@/services/ServicesContext';

export function MainTabs(): ReactNode {
  const { TabNavigator } = useServices();
  useReachabilityProbe();
  return <TabNavigator />;
}
