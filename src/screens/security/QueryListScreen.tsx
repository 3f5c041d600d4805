import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SkeletonRows } from '@/components/Skeleton';
import type { QueryStatus } from '@/query/queryStatus';
import { CredentialGate } from '../shell/CredentialGate';

type Props<Item> = {
  zone: Zone;
  title: string;
  query: QueryStatus<Item[]>;
  emptyState: ReactNode;
  children: (items: Item[]) => ReactNode;
};

/** A pushed screen that lists the items of one query about `zone`. */
export function QueryListScreen<Item>({
  zone,
  title,
  query,
  emptyState,
  children,
}: Props<Item>): ReactNode {
  return (
    <Screen>
      <View className="w-full max-w-[640px] flex-1 self-center">
        <ScreenHeader title={title} subtitle={zone.displayName} />
        <CredentialGate>
          <OfflineBanner
            updatedAt={query.dataUpdatedAt}
            className="mx-4 mt-3"
          />
          <QueryState
            isFullScreen
            query={query}
            skeleton={<SkeletonRows rowCount={4} />}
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
