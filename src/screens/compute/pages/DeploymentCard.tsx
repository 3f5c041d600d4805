import type { ReactNode } from 'react';
import type { PagesDeployment } from '@/cloudflare/pagesDeployments';
import { Card } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { MISSING_VALUE } from '@/lib/formatNumber';
import { DeploymentHeader } from '../sections/DeploymentHeader';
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
  const status = getDisplayStatus(deployment, liveDeploymentId);
  return (
    <Card>
      <DeploymentHeader
        status={DEPLOYMENT_STYLES[status]}
        createdAt={deployment.createdAt}
        title={getDeploymentTitle(deployment)}
      />
      <DetailRow label="Branch" value={deployment.branch ?? MISSING_VALUE} />
      <DetailRow
        label="Commit"
        value={getShortHash(deployment) ?? MISSING_VALUE}
      />
      {children}
    </Card>
  );
}
