import { memo, type ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { formatRelativeTime } from '@/lib/formatTime';
import { joinDetails } from '@/lib/joinDetails';
import type { ComputeItem } from './computeItems';
import { COMPUTE_KIND_STYLES } from './computeLabels';
import { DEPLOYMENT_STYLES, getLatestStatus } from './pages/deploymentLabels';

type Props = {
  item: ComputeItem;
  now: number;
  isSelected: boolean;
  onSelect: (reference: ComputeReference) => void;
};

function renderBadge(item: ComputeItem): ReactNode {
  if (item.kind === 'worker' || !item.latestDeployment) return undefined;
  const status = getLatestStatus(item.latestDeployment, item.liveDeploymentId);
  return <Badge {...DEPLOYMENT_STYLES[status]} />;
}

export const ComputeRow = memo(function ComputeRow({
  item,
  now,
  isSelected,
  onSelect,
}: Props): ReactNode {
  const { accountId, kind, name, lastDeployedAt } = item;
  const { label, icon, color } = COMPUTE_KIND_STYLES[kind];
  return (
    <Row
      leading={<IconTile icon={icon} color={color} />}
      title={name}
      subtitle={joinDetails(
        label,
        lastDeployedAt
          ? formatRelativeTime(lastDeployedAt, now)
          : 'Not deployed',
        item.kind === 'pages' && item.latestDeployment?.branch,
      )}
      numberOfLines={1}
      trailing={renderBadge(item)}
      isHighlighted={isSelected}
      onPress={() => onSelect({ accountId, kind, name })}
    />
  );
});
