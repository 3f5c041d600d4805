import type { ReactNode } from 'react';
import type { PagesDeployment } from '@/cloudflare/pagesDeployments';
import { Card, CardBlock } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { StatusLine } from '@/components/StatusLine';
import { Text } from '@/components/Text';
import { MISSING_VALUE } from '@/lib/formatNumber';
import { formatRelativeTime } from '@/lib/formatTime';
import {
  DEPLOYMENT_STYLES,
  getDeploymentTitle,
  getDisplayStatus,
  getShortHash,
} from './deploymentLabels';

type Props = {
  deployment: PagesDeployment;
  liveDeploymentId: string | undefined;
  /** Further rows of the card. */
  children: ReactNode;
};

export function DeploymentCard({
  deployment,
  liveDeploymentId,
  children,
}: Props): ReactNode {
  const { label, color } =
    DEPLOYMENT_STYLES[getDisplayStatus(deployment, liveDeploymentId)];
  return (
    <Card>
      <CardBlock className="gap-1">
        <StatusLine
          color={color}
          text={`${label} · ${formatRelativeTime(deployment.createdAt)}`}
        />
        <Text role="heading" variant="heading">
          {getDeploymentTitle(deployment)}
        </Text>
      </CardBlock>
      <DetailRow label="Branch" value={deployment.branch ?? MISSING_VALUE} />
      <DetailRow
        label="Commit"
        value={getShortHash(deployment) ?? MISSING_VALUE}
      />
      {children}
    </Card>
  );
}
