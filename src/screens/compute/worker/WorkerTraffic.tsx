import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import type { WorkerMetrics } from '@/cloudflare/workerMetrics';
import { Card, CardBlock } from '@/components/Card';
import type { ChartData } from '@/components/charts/chartData';
import { LineChart } from '@/components/charts/LineChart';
import { DetailRow } from '@/components/DetailRow';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { useWorkerMetrics } from '@/hooks/useWorker';
import {
  formatMilliseconds,
  formatPercent,
  MISSING_VALUE,
} from '@/lib/formatNumber';
import { EmptyRow } from '../sections/ValueRows';

function buildChartData(hours: WorkerMetrics['hours']): ChartData {
  return {
    title: 'Requests',
    periodLabel: 'last 24 hours',
    unit: 'count',
    interval: 'hour',
    timestamps: hours.map(hour => hour.timestamp),
    totals: hours.map(hour => hour.requests),
    series: [
      {
        label: 'Successful',
        color: 'primary',
        values: hours.map(hour => hour.requests - hour.errors),
      },
      {
        label: 'Errors',
        color: 'danger',
        values: hours.map(hour => hour.errors),
      },
    ],
  };
}

function MetricRows({ hours, medianCpuTimeMs }: WorkerMetrics): ReactNode {
  const requestCount = sumBy(hours, hour => hour.requests);
  const errorCount = sumBy(hours, hour => hour.errors);
  if (requestCount === 0)
    return <EmptyRow text="No requests in the last 24 hours" />;
  return (
    <>
      <CardBlock>
        <LineChart data={buildChartData(hours)} />
      </CardBlock>
      <DetailRow
        label="Error rate"
        value={formatPercent(errorCount / requestCount)}
      />
      <DetailRow
        label="Median CPU time"
        value={
          medianCpuTimeMs === undefined
            ? MISSING_VALUE
            : formatMilliseconds(medianCpuTimeMs)
        }
      />
    </>
  );
}

type Props = { worker: ComputeReference };

export function WorkerTraffic({ worker }: Props): ReactNode {
  const metricsQuery = useWorkerMetrics(worker);
  return (
    <Section title="Traffic">
      <QueryState
        query={metricsQuery}
        skeleton={
          <Skeleton>
            <SkeletonBar className="h-[364px]" />
          </Skeleton>
        }
      >
        {metrics => (
          <Card>
            <MetricRows {...metrics} />
          </Card>
        )}
      </QueryState>
    </Section>
  );
}
