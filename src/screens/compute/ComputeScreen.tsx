import { useEffect, type ReactNode } from 'react';
import { getComputeId, type ComputeReference } from '@/cloudflare/compute';
import { EmptyState } from '@/components/EmptyState';
import { SelectionIllustration } from '@/components/illustrations/SelectionIllustration';
import { QueryGroupState } from '@/components/QueryGroupState';
import { Screen } from '@/components/Screen';
import { SkeletonBar, SkeletonRows } from '@/components/Skeleton';
import { SplitView } from '@/components/SplitView';
import { useActiveAccount } from '@/hooks/useAccounts';
import { usePagesProjects, useWorkers } from '@/hooks/useComputeLists';
import { useStores } from '@/hooks/useRuntime';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import { getAccessibleData } from '@/query/accessibleData';
import { AccountPane } from '../shell/AccountPane';
import { ActiveAccountGate } from '../shell/ActiveAccountGate';
import { ComputeDetail } from './ComputeDetail';
import { sortComputeItems } from './computeItems';
import { ComputeList } from './ComputeList';

const SKELETON = (
  <>
    <SkeletonBar className="h-[46px]" />
    <SkeletonBar className="h-10" />
    <SkeletonRows rowCount={7} />
  </>
);

type AccountComputeProps = {
  accountId: string;
  selectedId: string | undefined;
  onSelect: (reference: ComputeReference) => void;
};

function AccountCompute(props: AccountComputeProps): ReactNode {
  const workersQuery = useWorkers(props.accountId);
  const pagesQuery = usePagesProjects(props.accountId);
  const items = sortComputeItems([
    ...(getAccessibleData(workersQuery) ?? []),
    ...(getAccessibleData(pagesQuery) ?? []),
  ]);
  return (
    <QueryGroupState queries={[workersQuery, pagesQuery]} skeleton={SKELETON}>
      <ComputeList
        {...props}
        items={items}
        queries={{ worker: workersQuery, pages: pagesQuery }}
      />
    </QueryGroupState>
  );
}

export function ComputeScreen(): ReactNode {
  const { selections } = useStores();
  const account = useActiveAccount().data;
  const { selection, select } = useSplitSelection('compute');
  const activeSelection =
    selection?.accountId === account?.id ? selection : undefined;
  const isSelectionStale =
    account !== undefined && selection !== activeSelection;

  // A stale selection would otherwise open as a route when the window narrows.
  useEffect(() => {
    if (isSelectionStale) selections.setState({ compute: undefined });
  }, [isSelectionStale, selections]);

  return (
    <Screen>
      <SplitView
        list={
          <AccountPane title="Compute">
            <ActiveAccountGate skeleton={SKELETON}>
              {accountId => (
                <AccountCompute
                  accountId={accountId}
                  selectedId={activeSelection && getComputeId(activeSelection)}
                  onSelect={select}
                />
              )}
            </ActiveAccountGate>
          </AccountPane>
        }
        detail={
          activeSelection ? (
            <ComputeDetail isPane reference={activeSelection} />
          ) : (
            <EmptyState
              illustration={<SelectionIllustration />}
              title="Choose a Worker or project"
              message="Its deployments, domains and bindings appear here."
            />
          )
        }
      />
    </Screen>
  );
}
