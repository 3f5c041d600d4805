import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { IssuesScreen } from '@/screens/security/IssuesScreen';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function SecurityIssuesRoute(): ReactNode {
  const { zoneId, severity } = useLocalSearchParams<{
    zoneId: string;
    severity?: string;
  }>();
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => <IssuesScreen zone={zone} initialSeverity={severity} />}
    </ZoneGate>
  );
}
