import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import {
  retryPagesDeployment,
  type PagesDeployment,
} from '@/cloudflare/pagesDeployments';
import {
  rollBackPagesProject,
  type PagesProject,
} from '@/cloudflare/pagesProjects';
import { Button } from '@/components/Button';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useDeploymentWrite } from '@/hooks/useDeploymentWrite';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSession } from '@/hooks/useSession';
import { useConfirm } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { formatRelativeTime } from '@/lib/formatTime';
import { joinDetails } from '@/lib/joinDetails';
import {
  DeploymentComparison,
  type DeploymentDescription,
} from '../sections/DeploymentComparison';
import { getDeploymentTitle, getShortHash } from './deploymentLabels';
import { canRetry, canRollBack } from './deploymentRules';

type Props = {
  reference: ComputeReference;
  project: PagesProject;
  deployment: PagesDeployment;
  onRetried: (newDeploymentId: string) => void;
};

function describeDeployment(
  deployment: PagesDeployment,
  now: number,
): DeploymentDescription {
  const shortHash = getShortHash(deployment);
  return {
    title: getDeploymentTitle(deployment),
    details: joinDetails(
      deployment.shortId,
      shortHash && `commit ${shortHash}`,
      formatRelativeTime(deployment.createdAt, now),
    ),
  };
}

export function DeploymentActions({
  reference,
  project,
  deployment,
  onRetried,
}: Props): ReactNode {
  const { client } = useSession();
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const showToast = useToast();
  const now = useCurrentTime();
  const { liveDeployment } = project;
  const isProduction = deployment.environment === 'production';
  const comparison = {
    live:
      isProduction && liveDeployment
        ? describeDeployment(liveDeployment, now)
        : undefined,
    target: describeDeployment(deployment, now),
  };

  const rollback = useDeploymentWrite(reference, async () => {
    await rollBackPagesProject(client, reference, {
      deploymentId: deployment.id,
      expectedLiveId: liveDeployment?.id,
    });
    showToast({
      kind: 'success',
      message: `Rolled back to deployment ${deployment.shortId}`,
    });
  });

  const retry = useDeploymentWrite(reference, async () => {
    const { id } = await retryPagesDeployment(client, reference, deployment.id);
    showToast({ kind: 'success', message: 'New deployment started' });
    onRetried(id);
  });

  function confirmRollback(): void {
    confirm({
      icon: Undo2,
      title: `Roll back ${reference.name}?`,
      message: 'Production switches to this deployment right away.',
      details: (
        <DeploymentComparison {...comparison} targetLabel="Roll back to" />
      ),
      confirmLabel: 'Roll back',
      isDestructive: true,
      onConfirm: rollback.run,
    });
  }

  function confirmRetry(): void {
    confirm({
      icon: RotateCw,
      title: `Build ${reference.name} again?`,
      message: isProduction
        ? 'If the new build succeeds, it goes live in production.'
        : 'The new build is a preview. Production doesn’t change.',
      details: (
        <DeploymentComparison {...comparison} targetLabel="Build again" />
      ),
      confirmLabel: 'Start build',
      onConfirm: retry.run,
    });
  }

  return (
    <>
      {canRollBack(project, deployment) && (
        <Button
          icon={Undo2}
          label="Roll back to this version"
          isDisabled={isOffline}
          onPress={confirmRollback}
        />
      )}
      {canRetry(project, deployment) && (
        <Button
          variant={deployment.status === 'deployed' ? 'secondary' : 'primary'}
          icon={RotateCw}
          label="Retry deployment"
          isDisabled={isOffline}
          onPress={confirmRetry}
        />
      )}
    </>
  );
}
