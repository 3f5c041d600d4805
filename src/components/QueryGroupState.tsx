import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { ReactNode } from 'react';
import { getAccessibleData } from '@/query/accessibleData';
import type { QueryStatus } from '@/query/queryStatus';
import { OfflineBanner } from './OfflineBanner';
import { QueryError } from './QueryError';
import { ScreenScrollView } from './ScreenScrollView';

type Props = {
  queries: QueryStatus<unknown>[];
  skeleton: ReactNode;
  /** Rendered as soon as one query has data. It reports the states of the others. */
  children: ReactNode;
};

/** The full-screen states and the offline banner of a screen that merges independent queries. */
export function QueryGroupState({
  queries,
  skeleton,
  children,
}: Props): ReactNode {
  const updateTimes = queries
    .filter(query => getAccessibleData(query) !== undefined)
    .map(query => query.dataUpdatedAt);
  if (updateTimes.length > 0) {
    return (
      <>
        <OfflineBanner
          updatedAt={Math.min(...updateTimes)}
          className="mx-4 mt-3"
        />
        {children}
      </>
    );
  }

  const errors = queries.flatMap(query => query.error ?? []);
  if (errors.length < queries.length)
    return <ScreenScrollView>{skeleton}</ScreenScrollView>;

  const distinctErrors = uniqBy(errors, error => error.message);
  return (
    <ScreenScrollView>
      {distinctErrors.map(error => (
        <QueryError
          key={error.message}
          error={error}
          isFullScreen={distinctErrors.length === 1}
          onRetry={() => Promise.all(queries.map(query => query.refetch()))}
        />
      ))}
    </ScreenScrollView>
  );
}
