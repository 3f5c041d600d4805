import type { ReactNode } from 'react';
import { LazyTab } from '@/navigation/LazyTab';
import { ZonesScreen } from '@/screens/zones/ZonesScreen';

export default function ZonesRoute(): ReactNode {
  return (
    <LazyTab>
      <ZonesScreen />
    </LazyTab>
  );
}
