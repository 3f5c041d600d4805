import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getDashboardUrl } from '@/cloudflare/dashboardUrls';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { StorageIllustration } from '@/components/illustrations/StorageIllustration';
import { QueryGroupState } from '@/components/QueryGroupState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SkeletonBar, SkeletonRows } from '@/components/Skeleton';
import { useIsPro } from '@/hooks/usePro';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import {
  STORAGE_LIST_KEY,
  STORAGE_USAGE_KEY,
  useStorageGroup,
} from '@/hooks/useStorage';
import { StorageLocked } from '@/modals/storage/StorageLocked';
import { useIsWideLayout } from '@/theme/layout';
import { AccountPane } from '../shell/AccountPane';
import { ActiveAccountGate } from '../shell/ActiveAccountGate';
import { StorageList } from './StorageList';

function StorageSkeleton(): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <>
      <SkeletonBar className="h-[46px]" />
      {!isWide && <SkeletonBar className="h-10" />}
      <SkeletonBar className={isWide ? 'h-[106px]' : 'h-[216px]'} />
      <SkeletonBar className="mt-1.5 h-3 w-24" />
      <SkeletonRows rowCount={4} />
    </>
  );
}

function AccountStorage({ accountId }: { accountId: string }): ReactNode {
  const buckets = useStorageGroup(accountId, 'r2');
  const databases = useStorageGroup(accountId, 'd1');
  const namespaces = useStorageGroup(accountId, 'kv');
  const refreshScreen = useRefreshScreen(STORAGE_LIST_KEY, STORAGE_USAGE_KEY);
  const groups = [buckets, databases, namespaces];
  const isEmpty = groups.every(
    ({ items, listQuery }) => items?.length === 0 && listQuery.data?.isEnabled,
  );

  return (
    <QueryGroupState
      queries={groups.map(group => group.listQuery)}
      skeleton={<StorageSkeleton />}
    >
      {isEmpty ? (
        <ScreenScrollView onRefresh={refreshScreen}>
          <EmptyState
            illustration={<StorageIllustration />}
            title="Nothing stored yet"
            message="R2 buckets, D1 databases and KV namespaces show up here."
          >
            <Button
              icon={ExternalLink}
              label="Create a bucket"
              onPress={() => openURL(getDashboardUrl(accountId, 'r2', 'new'))}
            />
          </EmptyState>
        </ScreenScrollView>
      ) : (
        <StorageList
          accountId={accountId}
          groups={groups}
          onRefresh={refreshScreen}
        />
      )}
    </QueryGroupState>
  );
}

export function StorageScreen(): ReactNode {
  const isPro = useIsPro();
  return (
    <Screen>
      <View className="w-full max-w-[1080px] flex-1 self-center">
        <AccountPane title="Storage">
          {isPro ? (
            <ActiveAccountGate skeleton={<StorageSkeleton />}>
              {accountId => <AccountStorage accountId={accountId} />}
            </ActiveAccountGate>
          ) : (
            <ScreenScrollView>
              <StorageLocked />
            </ScreenScrollView>
          )}
        </AccountPane>
      </View>
    </Screen>
  );
}
