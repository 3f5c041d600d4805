import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedQuery } from '@/query/pagedQuery';
import { Button } from './Button';
import { QueryError } from './QueryError';
import { SkeletonRows } from './Skeleton';

type Props = { query: PagedQuery<unknown>; buttonLabel: string };

function NextPageState({ query, buttonLabel }: Props): ReactNode {
  const { isFetchingNextPage, nextPageError, loadNextPage } = query;
  if (isFetchingNextPage) return <SkeletonRows rowCount={2} />;
  if (nextPageError)
    return <QueryError error={nextPageError} onRetry={loadNextPage} />;
  return (
    <Button variant="secondary" label={buttonLabel} onPress={loadNextPage} />
  );
}

/** The footer of a paged list. It renders nothing after the last page. */
export function NextPageFooter(props: Props): ReactNode {
  if (!props.query.hasNextPage) return null;
  return (
    <View className="pb-4">
      <NextPageState {...props} />
    </View>
  );
}
