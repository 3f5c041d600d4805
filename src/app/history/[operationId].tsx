import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HistoryEntryScreen } from '@/screens/history/HistoryEntryScreen';
import { SessionGate } from '@/screens/shell/SessionGate';

export default function HistoryEntryRoute(): ReactNode {
  const { operationId } = useLocalSearchParams<{ operationId: string }>();
  return (
    <SessionGate>
      <HistoryEntryScreen operationId={operationId} />
    </SessionGate>
  );
}
