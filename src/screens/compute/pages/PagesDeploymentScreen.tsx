import { useState, type ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import type { PagesDeployment } from '@/cloudflare/pagesDeployments';
import type { PagesProject } from '@/cloudflare/pagesProjects';
import { Columns } from '@/components/Columns';
import { DetailRow } from '@/components/DetailRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SkeletonBar, SkeletonRows } from '@/components/Skeleton';
import { usePagesDeployment, usePagesProject } from '@/hooks/usePagesProject';
import { formatExactTime } from '@/lib/formatTime';
import type { QueryStatus } from '@/query/queryStatus';
import { CredentialGate } from '../../shell/CredentialGate';
import { HostnameRow } from '../sections/ValueRows';
import { BuildLogList } from './BuildLogList';
import { DeploymentActions } from './DeploymentActions';
import { DeploymentCard } from './DeploymentCard';
import { ENVIRONMENT_LABELS } from './deploymentLabels';
import { StageList } from './StageList';

type SummaryProps = {
  reference: ComputeReference;
  deployment: PagesDeployment;
  projectQuery: QueryStatus<PagesProject>;
  onRetried: (newDeploymentId: string) => void;
};

function DeploymentSummary({
  reference,
  deployment,
  projectQuery,
  onRetried,
}: SummaryProps): ReactNode {
  const { environment, createdAt, status, hostname } = deployment;
  return (
    <Section title={ENVIRONMENT_LABELS[environment]}>
      <DeploymentCard
        deployment={deployment}
        liveDeploymentId={projectQuery.data?.liveDeployment?.id}
      >
        <DetailRow label="Started" value={formatExactTime(createdAt)} />
        {status === 'deployed' && hostname !== undefined && (
          <HostnameRow
            hostname={hostname}
            subtitle="Always shows this version"
          />
        )}
      </DeploymentCard>
      <QueryState
        query={projectQuery}
        skeleton={<SkeletonBar className="h-[52px]" />}
      >
        {project => (
          <DeploymentActions
            reference={reference}
            project={project}
            deployment={deployment}
            onRetried={onRetried}
          />
        )}
      </QueryState>
    </Section>
  );
}

type Props = { reference: ComputeReference; initialDeploymentId: string };

export function PagesDeploymentScreen({
  reference,
  initialDeploymentId,
}: Props): ReactNode {
  // After a retry, the screen follows the new deployment.
  const [deploymentId, setDeploymentId] = useState(initialDeploymentId);
  const deploymentQuery = usePagesDeployment(reference, deploymentId);
  const projectQuery = usePagesProject(reference);
  const shortId = deploymentQuery.data?.shortId;

  return (
    <Screen>
      <ScreenHeader
        title={shortId ? `Deployment ${shortId}` : 'Deployment'}
        subtitle={reference.name}
      />
      <CredentialGate>
        <OfflineBanner
          updatedAt={deploymentQuery.dataUpdatedAt}
          className="mx-4 mt-3"
        />
        <QueryState
          isFullScreen
          query={deploymentQuery}
          skeleton={<SkeletonRows rowCount={8} hasTile={false} />}
        >
          {deployment => (
            <BuildLogList
              key={deployment.id}
              reference={reference}
              deployment={deployment}
            >
              <Columns
                leading={
                  <DeploymentSummary
                    reference={reference}
                    deployment={deployment}
                    projectQuery={projectQuery}
                    onRetried={setDeploymentId}
                  />
                }
                trailing={
                  <Section title="Stages">
                    <StageList stages={deployment.stages} />
                  </Section>
                }
              />
            </BuildLogList>
          )}
        </QueryState>
      </CredentialGate>
    </Screen>
  );
}
