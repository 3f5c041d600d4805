import type { ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useWorkerDeployments } from '@/hooks/useWorker';
import { AllDeployments, RecentDeployments } from '../sections/DeploymentLists';
import { useWorkerRollback } from './useWorkerRollback';
import { WorkerDeploymentRow } from './WorkerDeploymentRow';

type Props = {
  worker: ComputeReference;
  /** Lists all deployments as a screen, rather than the newest as a section. */
  isFullScreen?: boolean;
};

export function WorkerDeployments({ worker, isFullScreen }: Props): ReactNode {
  const history = useWorkerDeployments(worker);
  const requestRollback = useWorkerRollback(worker);
  const now = useCurrentTime();
  const liveDeployment = history.data?.[0];
  const DeploymentList = isFullScreen ? AllDeployments : RecentDeployments;
  // On the detail screen, the section of the last deployment reports a failed refresh.
  const error = isFullScreen ? history.error : null;
  return (
    <DeploymentList
      reference={worker}
      history={{ ...history, error }}
      renderRow={deployment =>
        liveDeployment && (
          <WorkerDeploymentRow
            deployment={deployment}
            liveDeployment={liveDeployment}
            now={now}
            onRollBack={requestRollback}
          />
        )
      }
    />
  );
}
