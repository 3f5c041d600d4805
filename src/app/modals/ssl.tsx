import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SslModal } from '@/modals/ssl/SslModal';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function SslRoute(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  return (
    <ZoneGate zoneId={zoneId}>{zone => <SslModal zone={zone} />}</ZoneGate>
  );
}
