import type { ReactNode } from 'react';
import { LazyTab } from '@/navigation/LazyTab';
import { ComputeScreen } from '@/screens/compute/ComputeScreen';

export default function ComputeRoute(): ReactNode {
  return (
    <LazyTab>
      <ComputeScreen />
    </LazyTab>
  );
}
