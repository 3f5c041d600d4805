import ServerCrash from 'lucide-react-native/icons/server-crash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { hasErrorKind } from '@/cloudflare/errors';
import type { Incident } from '@/cloudflare/serverErrors';
import type { StatusCount } from '@/cloudflare/traffic';
import type { Zone } from '@/cloudflare/zones';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/charts/BarChart';
import { IconTile } from '@/components/IconTile';
import { RetryBanner } from '@/components/RetryBanner';
import { Row } from '@/components/Row';
import { Text, type TextColor } from '@/components/Text';
import { useIncident } from '@/hooks/useTraffic';
import { formatCompact, formatCount, formatPercent } from '@/lib/formatNumber';
import { formatDateTime } from '@/lib/formatTime';
import { INTERVAL_MS } from '@/lib/timeBuckets';
import { getServerErrorLabel } from './serverErrorLabels';

const COLLAPSED_STATUS_COUNT = 3;

type Props = { zone: Zone };

function StatusRow({
  status,
  requests,
  color,
}: StatusCount & { color: TextColor }): ReactNode {
  const { title, advice } = getServerErrorLabel(status);
  return (
    <Row
      accessible
      role="group"
      aria-label={`Error ${status}, ${formatCount(requests, 'request')}. ${title}. ${advice}`}
      leading={
        <View className="min-w-10 items-center self-start">
          <Badge label={String(status)} color={color} />
        </View>
      }
      title={
        <View className="flex-row items-baseline gap-2">
          <Text weight="semibold" className="flex-1">
            {title}
          </Text>
          <Text variant="caption" color="muted" isTabular>
            {formatCompact(requests)}
          </Text>
        </View>
      }
      subtitle={advice}
    />
  );
}

function IncidentCard({ incident }: { incident: Incident }): ReactNode {
  const { errorRatio, isOngoing, statusCounts, errorCounts, checkedAt } =
    incident;
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCounts = isExpanded
    ? statusCounts
    : statusCounts.slice(0, COLLAPSED_STATUS_COUNT);
  const hiddenCount = statusCounts.length - visibleCounts.length;
  const color = isOngoing ? 'danger' : 'warning';

  return (
    <Card>
      <Row
        accessible
        leading={<IconTile icon={ServerCrash} color={color} />}
        title={
          isOngoing ? 'Visitors are getting errors' : 'Errors have stopped'
        }
        subtitle={`${formatPercent(errorRatio)} of requests failed in the last hour`}
      />
      <View className="gap-1 px-3.5 pb-2.5">
        <BarChart values={errorCounts} color={color} />
        <View className="flex-row justify-between">
          {[checkedAt - INTERVAL_MS.hour, checkedAt].map(timestamp => (
            <Text key={timestamp} variant="small" weight="normal" color="muted">
              {formatDateTime(timestamp)}
            </Text>
          ))}
        </View>
      </View>
      {visibleCounts.map(count => (
        <StatusRow key={count.status} {...count} color={color} />
      ))}
      {hiddenCount > 0 && (
        <Row
          title={`Show ${formatCount(hiddenCount, 'more code')}`}
          titleColor="primary"
          trailing={null}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

/** Reports a notable share of 5xx responses in the last 60 minutes. Renders nothing for a healthy zone. */
export function ServerErrorCard({ zone }: Props): ReactNode {
  const { data: incident, error, refetch } = useIncident(zone.id);
  // The card's absence means "healthy", so a failed check is shown. The traffic card and the screen's banners report
  // the other kinds, and no retry can help with a plan restriction.
  const hasCheckFailed = hasErrorKind(
    error,
    'server',
    'rate_limited',
    'validation',
  );
  return (
    <>
      {hasCheckFailed && (
        <RetryBanner
          text="Couldn’t check for server errors"
          onRetry={refetch}
        />
      )}
      {incident && <IncidentCard incident={incident} />}
    </>
  );
}
