import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DnsChecksScreen } from '@/screens/dns-checks/DnsChecksScreen';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function DnsChecksRoute(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => <DnsChecksScreen zone={zone} />}
    </ZoneGate>
  );
}
