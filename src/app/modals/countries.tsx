import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { CountriesModal } from '@/modals/analytics/CountriesModal';
import { ZoneGate } from '@/screens/shell/ZoneGate';

const paramsSchema = z.object({
  zoneId: z.string().catch(''),
  range: z.enum(['24h', '7d', '30d']).catch('24h'),
  sortKey: z.enum(['requests', 'bytes']).catch('requests'),
});

export default function CountriesRoute(): ReactNode {
  const { zoneId, range, sortKey } = paramsSchema.parse(useLocalSearchParams());
  return (
    <ZoneGate zoneId={zoneId}>
      {zone => (
        <CountriesModal
          zone={zone}
          requestedRange={range}
          initialSortKey={sortKey}
        />
      )}
    </ZoneGate>
  );
}
