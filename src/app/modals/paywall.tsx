import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Paywall } from '@/modals/paywall/Paywall';

export default function PaywallRoute(): ReactNode {
  const { feature } = useLocalSearchParams<{ feature?: string }>();
  return <Paywall feature={feature} />;
}
