import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { IssueSheet } from '@/modals/security/IssueSheet';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function SecurityIssueRoute(): ReactNode {
  const { zoneId, insightId } = useLocalSearchParams<{
    zoneId: string;
    insightId: string;
  }>();
  return (
    <ZoneGate isSheet zoneId={zoneId}>
      {zone => <IssueSheet key={insightId} zone={zone} insightId={insightId} />}
    </ZoneGate>
  );
}
