import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LockIllustration } from '@/components/illustrations/LockIllustration';
import { usePaywall } from '@/hooks/usePro';

export function StorageLocked(): ReactNode {
  const openPaywall = usePaywall();
  return (
    <EmptyState
      illustration={<LockIllustration />}
      title="Storage needs Pro"
      message="See your R2 buckets, D1 databases and KV namespaces, with their sizes."
    >
      <Button label="See Pro plans" onPress={() => openPaywall('storage')} />
    </EmptyState>
  );
}
