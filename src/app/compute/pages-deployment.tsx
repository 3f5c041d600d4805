import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ComputeGate } from '@/screens/compute/ComputeGate';
import { PagesDeploymentScreen } from '@/screens/compute/pages/PagesDeploymentScreen';

export default function PagesDeploymentRoute(): ReactNode {
  const { accountId, name, deploymentId } = useLocalSearchParams<{
    accountId?: string;
    name: string;
    deploymentId: string;
  }>();
  return (
    <ComputeGate params={{ accountId, kind: 'pages', name }}>
      {reference => (
        <PagesDeploymentScreen
          key={deploymentId}
          reference={reference}
          initialDeploymentId={deploymentId}
        />
      )}
    </ComputeGate>
  );
}
