import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { getComputeId, type ComputeReference } from '@/cloudflare/compute';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryError } from '@/components/QueryError';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import {
  useTrimHistoryOnUnmount,
  type DeploymentHistory,
} from '@/hooks/useDeploymentHistory';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { CredentialGate } from '../../shell/CredentialGate';
import { EmptyRow } from './ValueRows';

const RECENT_DEPLOYMENT_COUNT = 5;

const NO_DEPLOYMENTS = <EmptyRow text="No deployments yet" />;

type Props<Deployment> = {
  reference: ComputeReference;
  history: DeploymentHistory<Deployment>;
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
            {deployments.length === 0 && NO_DEPLOYMENTS}
            {deployments.slice(0, RECENT_DEPLOYMENT_COUNT).map(deployment => (
              <Fragment key={deployment.id}>{renderRow(deployment)}</Fragment>
            ))}
            {deployments.length > RECENT_DEPLOYMENT_COUNT && (
              <Row
                title="All deployments"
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

/** The content of a screen that pages through all deployments. */
export function AllDeployments<Deployment extends { id: string }>({
  reference,
  history,
  renderRow,
}: Props<Deployment>): ReactNode {
  const refreshScreen = useRefreshScreen(getComputeId(reference));
  useTrimHistoryOnUnmount(reference);
  const { hasNextPage, nextPageError, loadNextPage } = history;

  const nextPageState = (
    <View className="pb-3">
      {nextPageError ? (
        <QueryError error={nextPageError} onRetry={loadNextPage} />
      ) : (
        <SkeletonRows rowCount={2} />
      )}
    </View>
  );

  return (
    <>
      <ScreenHeader title="Deployments" subtitle={reference.name} />
      <CredentialGate>
        <View className="w-full max-w-[820px] flex-1 self-center">
          <OfflineBanner
            updatedAt={history.dataUpdatedAt}
            className="mx-4 mt-3"
          />
          <QueryState
            isFullScreen
            query={history}
            skeleton={<SkeletonRows rowCount={9} />}
          >
            {deployments => (
              <CardList
                sections={[{ key: 'deployments', items: deployments }]}
                getItemKey={deployment => deployment.id}
                renderItem={renderRow}
                footer={hasNextPage ? nextPageState : undefined}
                emptyState={<Card>{NO_DEPLOYMENTS}</Card>}
                onRefresh={refreshScreen}
                onEndReached={nextPageError ? undefined : loadNextPage}
              />
            )}
          </QueryState>
        </View>
      </CredentialGate>
    </>
  );
}
