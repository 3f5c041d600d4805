import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EventModal } from '@/modals/security/EventModal';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function FirewallEventRoute(): ReactNode {
  const { zoneId, eventId } = useLocalSearchParams<{
    zoneId: string;
    eventId: string;
  }>();
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => <EventModal zone={zone} eventId={eventId} />}
    </ZoneGate>
  );
}
