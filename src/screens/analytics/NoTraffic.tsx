import type { ReactNode } from 'react';
import type { TrafficCounters, TrafficRange } from '@/cloudflare/traffic';
import type { ZoneStatus } from '@/cloudflare/zones';
import { Card } from '@/components/Card';
import { RANGE_LABELS } from '@/components/charts/rangeLabels';
import { EmptyState } from '@/components/EmptyState';
import { TrafficIllustration } from '@/components/illustrations/TrafficIllustration';
import { RefreshButton } from '@/components/RefreshButton';
import { TrafficTotals } from './TrafficTotals';

const MESSAGES_BY_STATUS: Partial<Record<ZoneStatus, string>> = {
  pending: 'Traffic appears once this domain uses Cloudflare’s nameservers.',
  paused: 'Cloudflare is paused, so visitors go straight to your server.',
  moved: 'This domain’s nameservers no longer point to Cloudflare.',
};

type Props = {
  zoneStatus: ZoneStatus;
  range: TrafficRange;
  totals: TrafficCounters;
  onRefresh: () => Promise<unknown>;
};

export function NoTraffic({
  zoneStatus,
  range,
  totals,
  onRefresh,
}: Props): ReactNode {
  return (
    <>
      <Card>
        <TrafficTotals totals={totals} />
      </Card>
      <EmptyState
        illustration={<TrafficIllustration />}
        title="No traffic"
        message={
          MESSAGES_BY_STATUS[zoneStatus] ??
          `No requests reached this domain’s proxied records in the ${RANGE_LABELS[range]}.`
        }
      >
        <RefreshButton onRefresh={onRefresh} />
      </EmptyState>
    </>
  );
}
