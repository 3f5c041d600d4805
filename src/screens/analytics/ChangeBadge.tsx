import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Traffic } from '@/cloudflare/traffic';
import { Badge } from '@/components/Badge';
import type { TextColor } from '@/components/Text';
import { formatPercent } from '@/lib/formatNumber';
import { getChangeRatio, type MetricName } from './trafficMetrics';

const MIN_CHANGE_RATIO = 0.001;

type Props = { traffic: Traffic; metricName: MetricName };

function getChangeColor(
  metricName: MetricName,
  isIncrease: boolean,
): TextColor {
  if (metricName === 'threats') return isIncrease ? 'danger' : 'success';
  return isIncrease ? 'success' : 'muted';
}

/** The change against the previous period. Renders nothing when there is no previous value to compare with. */
export function ChangeBadge({ traffic, metricName }: Props): ReactNode {
  const changeRatio = getChangeRatio(traffic, metricName);
  if (changeRatio === undefined) return null;
  if (Math.abs(changeRatio) < MIN_CHANGE_RATIO)
    return <Badge label="No change" />;

  const isIncrease = changeRatio > 0;
  const percent = formatPercent(Math.abs(changeRatio));
  return (
    <View
      accessible
      role="group"
      aria-label={`${isIncrease ? 'Up' : 'Down'} ${percent} on the previous period`}
    >
      <Badge
        icon={isIncrease ? TrendingUp : TrendingDown}
        color={getChangeColor(metricName, isIncrease)}
        label={percent}
      />
    </View>
  );
}
