import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { getComputeId, type ComputeReference } from '@/cloudflare/compute';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ComputeIllustration } from '@/components/illustrations/ComputeIllustration';
import { NextPageFooter } from '@/components/NextPageFooter';
import { QueryState } from '@/components/QueryState';
import { RefreshButton } from '@/components/RefreshButton';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { useTrimHistoryOnUnmount } from '@/hooks/useDeploymentHistory';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import type { PagedQuery } from '@/query/pagedQuery';
import { QueryListScreen } from '../../shell/QueryListScreen';
import { EmptyRow } from './ValueRows';

const RECENT_DEPLOYMENT_COUNT = 5;

type Props<Deployment> = {
  reference: ComputeReference;
  history: PagedQuery<Deployment>;
  renderRow: (deployment: Deployment) => ReactNode;
};

/** The section of a detail screen that lists the newest deployments. */
export function RecentDeployments<Deployment extends { id: string }>({
  reference,
  history,
  renderRow,
}: Props<Deployment>): ReactNode {
  function openHistory(): void {
    router.navigate({
      pathname: '/compute/[kind]/[name]/deployments',
      params: reference,
    });
  }

  return (
    <Section title="Deployments">
      <QueryState
        query={history}
        skeleton={<SkeletonRows rowCount={RECENT_DEPLOYMENT_COUNT} />}
      >
        {deployments => (
          <Card>
            {deployments.length === 0 && <EmptyRow text="No deployments yet" />}
            {deployments.slice(0, RECENT_DEPLOYMENT_COUNT).map(deployment => (
              <Fragment key={deployment.id}>{renderRow(deployment)}</Fragment>
            ))}
            {deployments.length > RECENT_DEPLOYMENT_COUNT && (
              <Row
                title="See all deployments"
                titleColor="primary"
                onPress={openHistory}
              />
            )}
          </Card>
        )}
      </QueryState>
    </Section>
  );
}

/** The screen that pages through all deployments. */
export function AllDeployments<Deployment extends { id: string }>({
  reference,
  history,
  renderRow,
}: Props<Deployment>): ReactNode {
  const refreshScreen = useRefreshScreen(getComputeId(reference));
  useTrimHistoryOnUnmount(reference);
  const { nextPageError, loadNextPage } = history;

  return (
    <QueryListScreen
      title="Deployments"
      subtitle={reference.name}
      query={history}
      emptyState={
        <EmptyState
          illustration={<ComputeIllustration />}
          title="No deployments yet"
          message="Each deployment shows up here as soon as it starts."
        >
          <RefreshButton onRefresh={refreshScreen} />
        </EmptyState>
      }
    >
      {deployments => (
        <CardList
          sections={[{ key: 'deployments', items: deployments }]}
          getItemKey={deployment => deployment.id}
          renderItem={renderRow}
          footer={
            <NextPageFooter
              query={history}
              buttonLabel="Show older deployments"
            />
          }
          onRefresh={refreshScreen}
          onEndReached={nextPageError ? undefined : loadNextPage}
        />
      )}
    </QueryListScreen>
  );
}
