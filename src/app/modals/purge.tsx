import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { parsePurgeKind } from '@/modals/purge/purgeKinds';
import { PurgeModal } from '@/modals/purge/PurgeModal';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function PurgeRoute(): ReactNode {
  const { zoneId, kind } = useLocalSearchParams<{
    zoneId: string;
    kind?: string;
  }>();
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => <PurgeModal zone={zone} initialKind={parsePurgeKind(kind)} />}
    </ZoneGate>
  );
}
