import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BlockedAddressesScreen } from '@/screens/security/BlockedAddressesScreen';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function BlockedAddressesRoute(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => <BlockedAddressesScreen zone={zone} />}
    </ZoneGate>
  );
}
