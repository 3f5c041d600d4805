import type { ReactNode } from 'react';
import { getComputeId, type ComputeReference } from '@/cloudflare/compute';
import { Columns } from '@/components/Columns';
import { QueryState } from '@/components/QueryState';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { COMPUTE_LIST_KEY } from '@/hooks/useComputeLists';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { useWorkerDeployments, WORKER_ROUTES_KEY } from '@/hooks/useWorker';
import { DetailScrollView } from '../sections/DetailScrollView';
import { LiveVersionCard } from './LiveVersionCard';
import { WorkerConfiguration } from './WorkerConfiguration';
import { WorkerDeployments } from './WorkerDeployments';
import { WorkerTraffic } from './WorkerTraffic';
import { WorkerTriggers } from './WorkerTriggers';

type Props = { worker: ComputeReference };

export function WorkerDetail({ worker }: Props): ReactNode {
  const history = useWorkerDeployments(worker);
  const refreshScreen = useRefreshScreen(
    getComputeId(worker),
    COMPUTE_LIST_KEY,
    WORKER_ROUTES_KEY,
  );

  return (
    <DetailScrollView mainQuery={history} onRefresh={refreshScreen}>
      <Columns
        leading={
          <>
            <Section title="Last deployment">
              <QueryState
                query={history}
                skeleton={<SkeletonRows rowCount={4} hasTile={false} />}
              >
                {deployments => (
                  <LiveVersionCard worker={worker} deployments={deployments} />
                )}
              </QueryState>
            </Section>
            <WorkerTraffic worker={worker} />
            {history.data && <WorkerDeployments worker={worker} />}
          </>
        }
        trailing={
          <>
            <WorkerTriggers worker={worker} />
            <WorkerConfiguration worker={worker} />
          </>
        }
      />
    </DetailScrollView>
  );
}
