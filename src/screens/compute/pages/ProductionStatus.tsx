import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import type { PagesProject } from '@/cloudflare/pagesProjects';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { EmptyRow } from '../sections/ValueRows';
import { DeploymentCard } from './DeploymentCard';
import { DEPLOYMENT_STYLES, getLatestStatus } from './deploymentLabels';
import { getDeploymentHref } from './PagesDeploymentRow';

const LATEST_STATUS_TEXTS = {
  preview: 'The latest deployment is a preview',
  rolledBack: 'The latest deployment was rolled back',
  queued: 'A newer deployment is queued',
  building: 'A newer deployment is building',
  failed: 'The latest deployment failed',
  canceled: 'The latest deployment was cancelled',
  skipped: 'The latest deployment was skipped',
  unknown: 'The latest deployment is not live',
};

type Props = { reference: ComputeReference; project: PagesProject };

function LatestDeploymentBanner({ reference, project }: Props): ReactNode {
  const { liveDeployment, latestDeployment } = project;
  if (!latestDeployment) return null;
  const status = getLatestStatus(latestDeployment, liveDeployment?.id);
  if (status === 'live') return null;
  return (
    <Banner
      icon={DEPLOYMENT_STYLES[status].icon}
      color={DEPLOYMENT_STYLES[status].color}
      text={LATEST_STATUS_TEXTS[status]}
      action={{
        label: 'View',
        onPress: () =>
          router.navigate(getDeploymentHref(reference, latestDeployment.id)),
      }}
    />
  );
}

/** The live deployment, and the state of the latest one when that differs. */
export function ProductionStatus({ reference, project }: Props): ReactNode {
  const { liveDeployment } = project;
  return (
    <>
      {liveDeployment ? (
        <DeploymentCard
          deployment={liveDeployment}
          liveDeploymentId={liveDeployment.id}
        >
          <Row
            title="Stages and build log"
            titleColor="primary"
            onPress={() =>
              router.navigate(getDeploymentHref(reference, liveDeployment.id))
            }
          />
        </DeploymentCard>
      ) : (
        <Card>
          <EmptyRow text="Nothing is live yet" />
        </Card>
      )}
      <LatestDeploymentBanner reference={reference} project={project} />
    </>
  );
}
