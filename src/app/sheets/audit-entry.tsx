import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuditEntrySheet } from '@/modals/activity/AuditEntrySheet';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function AuditEntryRoute(): ReactNode {
  const { zoneId, entryId } = useLocalSearchParams<{
    zoneId: string;
    entryId: string;
  }>();
  return (
    <ZoneGate isSheet zoneId={zoneId}>
      {zone => <AuditEntrySheet zone={zone} entryId={entryId} />}
    </ZoneGate>
  );
}
