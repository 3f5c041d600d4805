import type { ReactNode } from 'react';
import type { Traffic, TrafficRange } from '@/cloudflare/traffic';
import { Card, CardBlock } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { ChangeBadge } from './ChangeBadge';
import { buildChartData, type MetricName } from './trafficMetrics';

type Props = { traffic: Traffic; range: TrafficRange; metricName: MetricName };

export function TrafficChart({ traffic, range, metricName }: Props): ReactNode {
  return (
    <Card>
      <CardBlock>
        <LineChart
          // A selected index is meaningless in another range.
          key={range}
          data={buildChartData(traffic, range, metricName)}
          badge={<ChangeBadge traffic={traffic} metricName={metricName} />}
        />
      </CardBlock>
    </Card>
  );
}
