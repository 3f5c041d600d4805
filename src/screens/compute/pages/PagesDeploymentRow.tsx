import { router, type Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import type { PagesDeployment } from '@/cloudflare/pagesDeployments';
import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { formatRelativeTime } from '@/lib/formatTime';
import { joinDetails } from '@/lib/joinDetails';
import {
  DEPLOYMENT_STYLES,
  getDeploymentTitle,
  getDisplayStatus,
  getShortHash,
} from './deploymentLabels';

type Props = {
  reference: ComputeReference;
  deployment: PagesDeployment;
  liveDeploymentId: string | undefined;
  now: number;
};

export function getDeploymentHref(
  { accountId, name }: ComputeReference,
  deploymentId: string,
): Href {
  return {
    pathname: '/compute/pages-deployment',
    params: { accountId, name, deploymentId },
  };
}

export const PagesDeploymentRow = memo(function PagesDeploymentRow({
  reference,
  deployment,
  liveDeploymentId,
  now,
}: Props): ReactNode {
  const status = getDisplayStatus(deployment, liveDeploymentId);
  const { label, icon, color } = DEPLOYMENT_STYLES[status];
  return (
    <Row
      leading={<IconTile icon={icon} color={color} />}
      title={getDeploymentTitle(deployment)}
      subtitle={joinDetails(
        formatRelativeTime(deployment.createdAt, now),
        deployment.branch,
        getShortHash(deployment),
      )}
      numberOfLines={1}
      trailing={
        status === 'deployed' ? undefined : (
          <Badge label={label} color={color} />
        )
      }
      onPress={() =>
        router.navigate(getDeploymentHref(reference, deployment.id))
      }
    />
  );
});
