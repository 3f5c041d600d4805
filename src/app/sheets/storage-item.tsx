import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StorageItemSheet } from '@/modals/storage/StorageItemSheet';
import { SessionGate } from '@/screens/shell/SessionGate';

export default function StorageItemRoute(): ReactNode {
  const { accountId, kind, itemId } = useLocalSearchParams<{
    accountId: string;
    kind: string;
    itemId: string;
  }>();
  return (
    <SessionGate>
      <StorageItemSheet accountId={accountId} kind={kind} itemId={itemId} />
    </SessionGate>
  );
}
