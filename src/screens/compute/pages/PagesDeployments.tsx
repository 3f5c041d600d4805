import type { ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePagesDeployments, usePagesProject } from '@/hooks/usePagesProject';
import { AllDeployments, RecentDeployments } from '../sections/DeploymentLists';
import { PagesDeploymentRow } from './PagesDeploymentRow';

type Props = {
  reference: ComputeReference;
  /** Lists all deployments as a screen, rather than the newest as a section. */
  isFullScreen?: boolean;
};

export function PagesDeployments({
  reference,
  isFullScreen,
}: Props): ReactNode {
  const history = usePagesDeployments(reference);
  const liveDeploymentId = usePagesProject(reference).data?.liveDeployment?.id;
  const now = useCurrentTime();
  const DeploymentList = isFullScreen ? AllDeployments : RecentDeployments;
  return (
    <DeploymentList
      reference={reference}
      history={history}
      renderRow={deployment => (
        <PagesDeploymentRow
          reference={reference}
          deployment={deployment}
          liveDeploymentId={liveDeploymentId}
          now={now}
        />
      )}
    />
  );
}
