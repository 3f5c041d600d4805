import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { ZoneGate } from '@/screens/shell/ZoneGate';

export default function ActivityRoute(): ReactNode {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => <ActivityScreen zone={zone} />}
    </ZoneGate>
  );
}
