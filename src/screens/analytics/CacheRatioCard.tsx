import type { ReactNode } from 'react';
import type { TrafficCounters } from '@/cloudflare/traffic';
import { Card } from '@/components/Card';
import { RingChart } from '@/components/charts/RingChart';
import { Row } from '@/components/Row';
import { formatBytes, formatPercent } from '@/lib/formatNumber';
import { getRatio } from '@/lib/ratio';

type Props = { totals: TrafficCounters };

export function CacheRatioCard({ totals }: Props): ReactNode {
  const hitRatio = getRatio(totals.cachedRequests, totals.requests);
  return (
    <Card>
      <Row
        accessible
        leading={
          <RingChart
            ratio={hitRatio ?? 0}
            color="primary"
            remainderColor="pro"
          />
        }
        title={`${formatPercent(hitRatio)} of requests cached`}
        subtitle={
          totals.cachedBytes > 0
            ? `${formatBytes(totals.cachedBytes)} never reached your server`
            : 'The cache saved no bandwidth'
        }
      />
    </Card>
  );
}
