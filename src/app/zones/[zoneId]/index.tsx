import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { useSplitDetailRoute } from '@/hooks/useSplitSelection';
import { ZoneGate } from '@/screens/shell/ZoneGate';
import { ZoneDetail } from '@/screens/zone/ZoneDetail';

export default function ZoneRoute(): ReactNode {
  const { zoneId, tab } = useLocalSearchParams<{
    zoneId: string;
    tab?: string;
  }>();
  useSplitDetailRoute('zones', { zoneId, tab });
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => (
        <Screen>
          <ZoneDetail
            zone={zone}
            tab={tab}
            onSelectTab={nextTab => router.setParams({ tab: nextTab })}
          />
        </Screen>
      )}
    </ZoneGate>
  );
}
