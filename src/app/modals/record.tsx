import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordModal } from '@/modals/record/RecordModal';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function RecordRoute(): ReactNode {
  const { zoneId, recordId } = useLocalSearchParams<{
    zoneId: string;
    recordId?: string;
  }>();
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => <RecordModal key={recordId} zone={zone} recordId={recordId} />}
    </ZoneGate>
  );
}
