import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, CardBlock } from '@/components/Card';
import { ShareBar } from '@/components/charts/ShareBar';
import { Text } from '@/components/Text';
import type { StorageGroup } from '@/hooks/useStorage';
import { formatCount } from '@/lib/formatNumber';
import { getRatio } from '@/lib/ratio';
import { STORAGE_KIND_STYLES } from '@/modals/storage/storageLabels';
import { useIsWideLayout } from '@/theme/layout';
import { SizeText } from './SizeText';
import { getTotalSize } from './storageItems';

type BarProps = { groups: StorageGroup[]; totalBytes: number | undefined };

/** Draws the share of `totalBytes` that each of `groups` holds. */
function SizeBar({ groups, totalBytes = 0 }: BarProps): ReactNode {
  const segments = groups.map(({ kind, items }) => ({
    share: getRatio(getTotalSize(items) ?? 0, totalBytes) ?? 0,
    color: STORAGE_KIND_STYLES[kind].color,
  }));
  return <ShareBar segments={segments} height={6} />;
}

function isGroupLoading({ listQuery, isLoadingSizes }: StorageGroup): boolean {
  return isLoadingSizes || (!listQuery.data && !listQuery.error);
}

function describeGroup({ kind, items, listQuery }: StorageGroup): string {
  if (!items) return listQuery.error ? 'Unavailable' : '';
  return listQuery.data?.isEnabled
    ? formatCount(items.length, STORAGE_KIND_STYLES[kind].noun)
    : 'Not enabled';
}

function GroupLabel({ group }: { group: StorageGroup }): ReactNode {
  return (
    <View className="shrink flex-row items-baseline gap-2">
      <Text weight="semibold">{STORAGE_KIND_STYLES[group.kind].product}</Text>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        className="shrink"
      >
        {describeGroup(group)}
      </Text>
    </View>
  );
}

function SummaryTile({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="flex-1">
      <CardBlock className="mb-1 gap-2">{children}</CardBlock>
    </Card>
  );
}

type Props = { groups: StorageGroup[] };

/** The account's total and each kind's share of it: one card on a phone, a row of tiles in the wide layout. */
export function StorageSummary({ groups }: Props): ReactNode {
  const isWide = useIsWideLayout();
  const totalBytes = getTotalSize(groups.flatMap(group => group.items ?? []));
  const isTotalPartial = groups.some(({ items, listQuery, sizeError }) =>
    items ? sizeError && getTotalSize(items) === undefined : listQuery.error,
  );
  const total = (
    <>
      <Text color="muted">
        {isTotalPartial ? 'Partial total' : 'Total stored'}
      </Text>
      <SizeText
        isLarge
        sizeBytes={totalBytes}
        isLoading={groups.some(isGroupLoading)}
      />
    </>
  );

  if (isWide) {
    return (
      <View className="flex-row gap-3">
        <SummaryTile>
          {total}
          <SizeBar groups={groups} totalBytes={totalBytes} />
        </SummaryTile>
        {groups.map(group => (
          <SummaryTile key={group.kind}>
            <GroupLabel group={group} />
            <SizeText
              isLarge
              sizeBytes={getTotalSize(group.items)}
              isLoading={isGroupLoading(group)}
            />
            <SizeBar groups={[group]} totalBytes={totalBytes} />
          </SummaryTile>
        ))}
      </View>
    );
  }

  return (
    <Card>
      <CardBlock className="mb-1 gap-3">
        <View>{total}</View>
        {groups.map(group => (
          <View key={group.kind} className="gap-1.5">
            <View className="flex-row items-center justify-between gap-3">
              <GroupLabel group={group} />
              <SizeText
                sizeBytes={getTotalSize(group.items)}
                isLoading={isGroupLoading(group)}
              />
            </View>
            <SizeBar groups={[group]} totalBytes={totalBytes} />
          </View>
        ))}
      </CardBlock>
    </Card>
  );
}
