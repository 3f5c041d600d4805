import type { ReactNode } from 'react';
import { hasErrorKind } from '@/cloudflare/errors';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryError } from '@/components/QueryError';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { getAccessibleData } from '@/query/accessibleData';
import type { QueryStatus } from '@/query/queryStatus';

type Props = {
  mainQuery: QueryStatus<unknown>;
  onRefresh: () => Promise<unknown>;
  children: ReactNode;
};

/** Holds sections that load in parallel. A failure of `mainQuery` that would repeat in all of them is shown once. */
export function DetailScrollView({
  mainQuery,
  onRefresh,
  children,
}: Props): ReactNode {
  const { error, dataUpdatedAt } = mainQuery;
  const isEndpointError = hasErrorKind(error, 'server', 'validation');
  if (error && !isEndpointError && !getAccessibleData(mainQuery)) {
    return (
      <ScreenScrollView>
        <QueryError isFullScreen error={error} onRetry={onRefresh} />
      </ScreenScrollView>
    );
  }
  return (
    <>
      <OfflineBanner updatedAt={dataUpdatedAt} className="mx-4 mt-3" />
      <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
    </>
  );
}
