import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import type { WorkerDeployment } from '@/cloudflare/workerDeployments';
import { Button } from '@/components/Button';
import { Card, CardBlock } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { useIsOffline } from '@/hooks/useIsOffline';
import { MISSING_VALUE } from '@/lib/formatNumber';
import { formatExactTime } from '@/lib/formatTime';
import { DeploymentHeader } from '../sections/DeploymentHeader';
import { EmptyRow } from '../sections/ValueRows';
import { useWorkerRollback } from './useWorkerRollback';
import {
  findPreviousVersion,
  formatVersions,
  getVersionName,
} from './workerVersions';

type Props = { worker: ComputeReference; deployments: WorkerDeployment[] };

export function LiveVersionCard({ worker, deployments }: Props): ReactNode {
  const isOffline = useIsOffline();
  const requestRollback = useWorkerRollback(worker);
  const [liveDeployment] = deployments;
  if (!liveDeployment) {
    return (
      <Card>
        <EmptyRow text="No version is live yet" />
      </Card>
    );
  }

  const { createdAt, author, message } = liveDeployment;
  const target = findPreviousVersion(deployments);
  return (
    <Card>
      <DeploymentHeader
        status={{ label: 'Live', color: 'success' }}
        createdAt={createdAt}
        title={formatVersions(liveDeployment)}
        message={message}
      />
      <DetailRow label="Deployed" value={formatExactTime(createdAt)} />
      <DetailRow label="Author" value={author ?? MISSING_VALUE} />
      {target && (
        <CardBlock>
          <Button
            variant="secondary"
            icon={Undo2}
            label={`Roll back to version ${getVersionName(target.version)}`}
            isDisabled={isOffline}
            onPress={() => requestRollback({ liveDeployment, target })}
          />
        </CardBlock>
      )}
    </Card>
  );
}
