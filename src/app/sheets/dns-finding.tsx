import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FindingSheet } from '@/screens/dns-checks/FindingSheet';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function DnsFindingRoute(): ReactNode {
  const { zoneId, findingId } = useLocalSearchParams<{
    zoneId: string;
    findingId: string;
  }>();
  return (
    <ZoneGate isSheet zoneId={zoneId}>
      {zone => <FindingSheet zone={zone} findingId={findingId} />}
    </ZoneGate>
  );
}
