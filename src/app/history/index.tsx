import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { SessionGate } from '@/screens/shell/SessionGate';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function HistoryRoute(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId?: string }>();
  return zoneId ? (
    <ZoneGate zoneId={zoneId}>{zone => <HistoryScreen zone={zone} />}</ZoneGate>
  ) : (
    <SessionGate>
      <HistoryScreen />
    </SessionGate>
  );
}
