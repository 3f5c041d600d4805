import clsx from 'clsx';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { hasErrorKind } from '@/cloudflare/errors';
import { formatDateTime } from '@/lib/formatTime';
import { getAccessibleData } from '@/query/accessibleData';
import type { QueryStatus } from '@/query/queryStatus';
import { Banner } from './Banner';
import { QueryError } from './QueryError';
import { ScreenScrollView } from './ScreenScrollView';

type Props<Data> = {
  query: QueryStatus<Data>;
  skeleton: ReactNode;
  /** Set when `children` is the screen's own list or scroll view, rather than a section within one. */
  isFullScreen?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error, permission and offline states. Cached data outlasts a failed refresh. */
export function QueryState<Data>({
  query,
  skeleton,
  isFullScreen,
  children,
}: Props<Data>): ReactNode {
  const { error, dataUpdatedAt, refetch } = query;
  const data = getAccessibleData(query);
  const retryQuery = (): unknown => refetch();

  if (data === undefined) {
    const state = error ? (
      <QueryError
        error={error}
        isFullScreen={isFullScreen}
        onRetry={retryQuery}
      />
    ) : (
      skeleton
    );
    return isFullScreen ? <ScreenScrollView>{state}</ScreenScrollView> : state;
  }

  // The offline banner and the sign-in notice report these two kinds once for the whole screen.
  const hasRefreshFailed =
    error !== null && !hasErrorKind(error, 'network', 'invalid_credential');
  const cause = hasErrorKind(error, 'ip_restricted')
    ? 'Network not allowed for this token'
    : 'Couldn’t refresh';
  return (
    <>
      {hasRefreshFailed && (
        <Banner
          icon={TriangleAlert}
          text={`${cause} · updated ${formatDateTime(dataUpdatedAt)}`}
          action={{ label: 'Retry', onPress: retryQuery }}
          className={clsx(isFullScreen && 'mx-4 mt-3')}
        />
      )}
      {children(data)}
    </>
  );
}
