import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionGate } from '@/screens/shell/SessionGate';
import { WidgetLinkScreen } from '@/screens/widgets/WidgetLinkScreen';
import type { TrackedZone } from '@/services/widgetHost';

export default function WidgetLinkRoute(): ReactNode {
  const { credentialId, zoneId } = useLocalSearchParams<TrackedZone>();
  return (
    <SessionGate>
      <WidgetLinkScreen credentialId={credentialId} zoneId={zoneId} />
    </SessionGate>
  );
}
