import type { ReactNode } from 'react';
import { LazyTab } from '@/navigation/LazyTab';
import { StorageScreen } from '@/screens/storage/StorageScreen';

export default function StorageRoute(): ReactNode {
  return (
    <LazyTab>
      <StorageScreen />
    </LazyTab>
  );
}
