import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SkeletonRows } from '@/components/Skeleton';
import type { QueryStatus } from '@/query/queryStatus';
import { CredentialGate } from './CredentialGate';

type Props<Item> = {
  title: string;
  subtitle: string;
  query: QueryStatus<Item[]>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
};

/** A pushed screen that lists the items of one query, with all its states. */
export function QueryListScreen<Item>({
  title,
  subtitle,
  query,
  emptyState,
  children,
}: Props<Item>): ReactNode {
  return (
    <Screen>
      <View className="w-full max-w-[640px] flex-1 self-center">
        <ScreenHeader title={title} subtitle={subtitle} />
        <CredentialGate>
          <OfflineBanner
            updatedAt={query.dataUpdatedAt}
            className="mx-4 mt-3"
          />
          <QueryState
            isFullScreen
            query={query}
            skeleton={<SkeletonRows rowCount={6} />}
          >
            {items =>
              items.length === 0 ? (
                <ScreenScrollView onRefresh={query.refetch}>
                  {emptyState}
                </ScreenScrollView>
              ) : (
                children(items)
              )
            }
          </QueryState>
        </CredentialGate>
      </View>
    </Screen>
  );
}
