import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ComputeGate, type ComputeParams } from '@/screens/compute/ComputeGate';
import { PagesDeployments } from '@/screens/compute/pages/PagesDeployments';
import { WorkerDeployments } from '@/screens/compute/worker/WorkerDeployments';

export default function DeploymentsRoute(): ReactNode {
  const params = useLocalSearchParams<ComputeParams>();
  return (
    <ComputeGate params={params}>
      {reference =>
        reference.kind === 'worker' ? (
          <WorkerDeployments isFullScreen worker={reference} />
        ) : (
          <PagesDeployments isFullScreen reference={reference} />
        )
      }
    </ComputeGate>
  );
}
