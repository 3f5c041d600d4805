import KeyRound from 'lucide-react-native/icons/key-round';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef } from 'react';
import type { ComputeReference } from '@/cloudflare/compute';
import {
  rollBackWorker,
  type WorkerDeployment,
  type WorkerRollbackOutcome,
} from '@/cloudflare/workerDeployments';
import { useDeploymentWrite } from '@/hooks/useDeploymentWrite';
import { useSession } from '@/hooks/useSession';
import { useConfirm } from '@/hooks/useSheets';
import { useToast } from '@/hooks/useToast';
import { formatRelativeTime } from '@/lib/formatTime';
import { joinDetails } from '@/lib/joinDetails';
import type { Confirmation } from '@/stores/sheetStore';
import { DeploymentComparison } from '../sections/DeploymentComparison';
import {
  formatVersions,
  getVersionName,
  type RollbackTarget,
} from './workerVersions';

export type RollbackRequest = {
  liveDeployment: WorkerDeployment;
  target: RollbackTarget;
  isForced?: boolean;
};

function formatDetails({ createdAt, message }: WorkerDeployment): string {
  return joinDetails(formatRelativeTime(createdAt), message);
}

/** Returns a function that asks for confirmation and then rolls `worker` back. */
export function useWorkerRollback(
  worker: ComputeReference,
): (request: RollbackRequest) => void {
  const { client } = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const lastOutcome = useRef<WorkerRollbackOutcome>(undefined);

  const rollback = useDeploymentWrite(
    worker,
    async ({ liveDeployment, target, isForced }: RollbackRequest) => {
      lastOutcome.current = await rollBackWorker(client, worker, {
        versionId: target.version.id,
        expectedLiveId: liveDeployment.id,
        isForced,
      });
      if (lastOutcome.current !== 'applied') return;
      showToast({
        kind: 'success',
        message: `Rolled back to version ${getVersionName(target.version)}`,
      });
    },
  );

  function buildConfirmation(request: RollbackRequest): Confirmation {
    const { liveDeployment, target } = request;
    const versionName = getVersionName(target.version);
    return {
      icon: Undo2,
      title: `Roll back ${worker.name}?`,
      message: `All traffic moves to version ${versionName} right away. Data in KV, R2 and D1 is not rolled back.`,
      details: (
        <DeploymentComparison
          live={{
            title: formatVersions(liveDeployment),
            details: formatDetails(liveDeployment),
          }}
          target={{
            title: `Version ${versionName}`,
            details: formatDetails(target.deployment),
          }}
          targetLabel="Roll back to"
        />
      ),
      confirmLabel: 'Roll back',
      isDestructive: true,
      onConfirm: () => rollback.run(request),
    };
  }

  function confirmChangedSecrets(request: RollbackRequest): void {
    confirm({
      ...buildConfirmation({ ...request, isForced: true }),
      icon: KeyRound,
      title: 'Secrets have changed',
      message: `A secret of ${worker.name} was changed after version ${getVersionName(request.target.version)}, so that version may no longer work. Nothing has been rolled back yet.`,
      confirmLabel: 'Roll back anyway',
    });
  }

  return request =>
    confirm({
      ...buildConfirmation(request),
      onClosed: () => {
        if (lastOutcome.current === 'secrets_changed')
          confirmChangedSecrets(request);
      },
    });
}
