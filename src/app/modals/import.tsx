import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ImportModal } from '@/modals/import/ImportModal';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function ImportRoute(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  return (
    <ZoneGate zoneId={zoneId}>{zone => <ImportModal zone={zone} />}</ZoneGate>
  );
}
