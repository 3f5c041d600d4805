import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ComputeDetailScreen } from '@/screens/compute/ComputeDetail';
import { ComputeGate, type ComputeParams } from '@/screens/compute/ComputeGate';

export default function ComputeDetailRoute(): ReactNode {
  const params = useLocalSearchParams<ComputeParams>();
  return (
    <ComputeGate params={params}>
      {reference => <ComputeDetailScreen reference={reference} />}
    </ComputeGate>
  );
}
