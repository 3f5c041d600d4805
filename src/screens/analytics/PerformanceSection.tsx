import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import type { TimingField } from '@/cloudflare/performance';
import type { TrafficRange } from '@/cloudflare/traffic';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useTiming } from '@/hooks/useTraffic';
import { formatMilliseconds, MISSING_VALUE } from '@/lib/formatNumber';

const MISSING_TIMING_REASONS = {
  no_data: 'Nothing measured in this period',
  plan_restricted: 'Not in this domain’s Cloudflare plan',
};

type Props = { zoneId: string; range: TrafficRange };

type TimingCardProps = Props & {
  field: TimingField;
  icon: LucideIcon;
  title: string;
  description: string;
};

function TimingCard({
  zoneId,
  range,
  field,
  icon,
  title,
  description,
}: TimingCardProps): ReactNode {
  const timingQuery = useTiming(zoneId, range, field);
  return (
    <QueryState query={timingQuery} skeleton={<SkeletonRows rowCount={1} />}>
      {timing => {
        const isMeasured = timing.kind === 'measured';
        return (
          <Card>
            <Row
              accessible
              leading={
                <IconTile
                  icon={icon}
                  color={isMeasured ? 'primary' : 'muted'}
                />
              }
              title={title}
              subtitle={
                isMeasured ? description : MISSING_TIMING_REASONS[timing.kind]
              }
              trailing={
                <Text
                  variant="label"
                  color={isMeasured ? 'foreground' : 'muted'}
                  isTabular
                >
                  {isMeasured
                    ? formatMilliseconds(timing.averageMs)
                    : MISSING_VALUE}
                </Text>
              }
            />
          </Card>
        );
      }}
    </QueryState>
  );
}

export function PerformanceSection(props: Props): ReactNode {
  return (
    <Section title="Performance" trailing="Averages">
      <TimingCard
        {...props}
        field="originResponseDurationMs"
        icon={Server}
        title="Origin response time"
        description="Your server, when not cached"
      />
      <TimingCard
        {...props}
        field="edgeTimeToFirstByteMs"
        icon={Gauge}
        title="Time to first byte"
        description="Until Cloudflare starts to answer"
      />
    </Section>
  );
}
