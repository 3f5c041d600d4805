import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getDashboardUrl } from '@/cloudflare/dashboardUrls';
import type { StorageListing } from '@/cloudflare/storage';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { SectionHeader } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import type { StorageGroup } from '@/hooks/useStorage';
import { STORAGE_KIND_STYLES } from '@/modals/storage/storageLabels';
import { useIsWideLayout } from '@/theme/layout';
import { StorageColumns } from './StorageRow';

// The padding is that of a row within its card, so that the headings align with the row's columns.
const COLUMN_HEADINGS = (
  <View aria-hidden className="absolute inset-x-0 top-1 items-end px-[15px]">
    <StorageColumns
      location="Location"
      created="Created"
      size={
        <Text variant="caption" color="muted">
          Size
        </Text>
      }
    />
  </View>
);

type Props = { accountId: string; group: StorageGroup };

/** The title of one kind's section, and its state when it has no rows to show. */
export function StorageGroupHeader({ accountId, group }: Props): ReactNode {
  const isWide = useIsWideLayout();
  const { product, noun, icon } = STORAGE_KIND_STYLES[group.kind];
  const hasRows = Boolean(group.items?.length);

  function renderEmptyNotice({ isEnabled }: StorageListing): ReactNode {
    if (isEnabled) return <Notice icon={icon} title={`No ${noun}s yet`} />;
    return (
      <Notice
        isDashed
        icon={icon}
        title="R2 is not enabled"
        message="Turn it on for this account to create buckets."
        actions={[
          {
            label: 'Enable R2 at Cloudflare',
            onPress: () =>
              openURL(getDashboardUrl(accountId, 'r2', 'overview')),
          },
        ]}
      />
    );
  }

  return (
    <View className={hasRows ? 'pb-0' : 'pb-3'}>
      <SectionHeader title={`${product} ${noun}s`} />
      {isWide && hasRows && COLUMN_HEADINGS}
      {!hasRows && (
        <QueryState
          query={group.listQuery}
          skeleton={<SkeletonRows rowCount={2} />}
        >
          {renderEmptyNotice}
        </QueryState>
      )}
    </View>
  );
}
