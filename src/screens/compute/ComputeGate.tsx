import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { COMPUTE_KINDS, type ComputeReference } from '@/cloudflare/compute';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NotFoundIllustration } from '@/components/illustrations/NotFoundIllustration';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SkeletonRows } from '@/components/Skeleton';
import { useActiveAccount } from '@/hooks/useAccounts';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { SessionGate } from '../shell/SessionGate';

/** Without `accountId`, a link refers to the active account. */
export type ComputeParams = { accountId?: string; kind: string; name: string };

type Props = {
  params: ComputeParams;
  children: (reference: ComputeReference) => ReactNode;
};

function ReferenceResolver({ params, children }: Props): ReactNode {
  const accountQuery = useActiveAccount();
  const accountId = accountQuery.data?.id;
  const kind = COMPUTE_KINDS.find(candidate => candidate === params.kind);

  if (!kind) return <NotFoundScreen />;
  if (accountId && accountId === (params.accountId ?? accountId))
    return children({ accountId, kind, name: params.name });
  return (
    <Screen>
      <ScreenHeader title="Compute" />
      <QueryState
        isFullScreen
        query={accountQuery}
        skeleton={<SkeletonRows rowCount={4} />}
      >
        {() => (
          <ScreenScrollView>
            <EmptyState
              illustration={<NotFoundIllustration />}
              title="Not in this account"
              message="This belongs to another Cloudflare account. Switch to that account to see it."
            >
              <Button
                label="Go to Compute"
                onPress={() => router.dismissTo('/compute')}
              />
            </EmptyState>
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}

/** Every route about one Worker or Pages project renders through this, which admits only those of the active account. */
export function ComputeGate(props: Props): ReactNode {
  return (
    <SessionGate>
      <ReferenceResolver {...props} />
    </SessionGate>
  );
}
