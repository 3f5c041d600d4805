import { useState, type ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import { Columns } from '@/components/Columns';
import { DetailRow } from '@/components/DetailRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SkeletonBar, SkeletonRows } from '@/components/Skeleton';
import { usePagesDeployment, usePagesProject } from '@/hooks/usePagesProject';
import { formatDateTime } from '@/lib/formatTime';
import { CredentialGate } from '../../shell/CredentialGate';
import { HostnameRow } from '../sections/ValueRows';
import { BuildLogList } from './BuildLogList';
import { DeploymentActions } from './DeploymentActions';
import { DeploymentCard } from './DeploymentCard';
import { ENVIRONMENT_LABELS } from './deploymentLabels';
import { StageList } from './StageList';

type Props = {
  reference: ComputeReference;
  initialDeploymentId: string;
};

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
    <>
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
                  <Section title={ENVIRONMENT_LABELS[deployment.environment]}>
                    <DeploymentCard
                      deployment={deployment}
                      liveDeploymentId={projectQuery.data?.liveDeployment?.id}
                    >
                      <DetailRow
                        label="Started"
                        value={formatDateTime(deployment.createdAt)}
                      />
                      {deployment.status === 'deployed' &&
                        deployment.hostname !== undefined && (
                          <HostnameRow
                            hostname={deployment.hostname}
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
                          onRetried={setDeploymentId}
                        />
                      )}
                    </QueryState>
                  </Section>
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
    </>
  );
}
