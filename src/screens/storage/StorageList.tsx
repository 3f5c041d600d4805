import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { STORAGE_KINDS, type StorageKind } from '@/cloudflare/storage';
import { CardList } from '@/components/CardList';
import type { Option } from '@/components/ChipGroup';
import { NoMatches } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import type { StorageGroup } from '@/hooks/useStorage';
import { STORAGE_KIND_STYLES } from '@/modals/storage/storageLabels';
import { useIsWideLayout } from '@/theme/layout';
import { SortButton } from './SortButton';
import { StorageGroupHeader } from './StorageGroupHeader';
import { sortStorageItems, type SortOrder } from './storageItems';
import { StorageNotices } from './StorageNotices';
import { StorageRow } from './StorageRow';
import { StorageSummary } from './StorageSummary';

type Filter = StorageKind | 'all';

const FILTER_OPTIONS: Option<Filter>[] = [
  { value: 'all', label: 'All' },
  ...STORAGE_KINDS.map(kind => ({
    value: kind,
    label: STORAGE_KIND_STYLES[kind].product,
  })),
];

const SIZE_FOOTNOTE = (
  <Text variant="caption" color="muted" className="px-4 pb-4 text-center">
    R2 and KV figures are the peak of the last 24 hours.
  </Text>
);

type Props = {
  accountId: string;
  groups: StorageGroup[];
  onRefresh: () => Promise<unknown>;
};

export function StorageList({
  accountId,
  groups,
  onRefresh,
}: Props): ReactNode {
  const isWide = useIsWideLayout();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [order, setOrder] = useState<SortOrder>('name');

  // A keystroke filters thousands of items, and must not sort them again.
  const sortedSections = useMemo(
    () =>
      groups.map(group => ({
        key: group.kind,
        header: <StorageGroupHeader accountId={accountId} group={group} />,
        items: sortStorageItems(group.items ?? [], order),
        isListed: group.items !== undefined,
      })),
    [accountId, groups, order],
  );

  const normalizedText = searchText.trim().toLowerCase();
  const isSearching = normalizedText !== '';
  const sections = sortedSections
    .filter(section => filter === 'all' || section.key === filter)
    .map(section => ({
      ...section,
      items: section.items.filter(
        ({ id, name }) =>
          name.toLowerCase().includes(normalizedText) || id === normalizedText,
      ),
    }))
    .filter(
      ({ items, isListed }) => !isSearching || !isListed || items.length > 0,
    );
  const loadingKinds = groups
    .filter(group => group.isLoadingSizes)
    .map(group => group.kind);

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  const filterControl = (
    <SegmentedControl
      label="Filter by kind"
      options={FILTER_OPTIONS}
      value={filter}
      onChange={setFilter}
    />
  );

  return (
    <>
      <View className="mx-4 mt-3 flex-row items-center gap-3">
        <SearchField
          placeholder="Search by name or ID"
          value={searchText}
          onChangeText={setSearchText}
          className="flex-1"
        />
        {isWide && <View className="w-80">{filterControl}</View>}
        <SortButton order={order} onChange={setOrder} />
      </View>
      <CardList
        sections={sections}
        getItemKey={item => `${item.kind}:${item.id}`}
        renderItem={item => (
          <StorageRow
            accountId={accountId}
            item={item}
            isLoadingSize={
              item.sizeBytes === undefined && loadingKinds.includes(item.kind)
            }
          />
        )}
        header={
          <View className="gap-3 pb-3">
            {!isWide && filterControl}
            {!isSearching && <StorageSummary groups={groups} />}
            <StorageNotices groups={groups} />
          </View>
        }
        footer={isSearching ? undefined : SIZE_FOOTNOTE}
        emptyState={
          <NoMatches
            message="Nothing in this list matches your search."
            onClear={clearFilters}
          />
        }
        scrollResetKey={`${filter} ${order} ${normalizedText}`}
        onRefresh={onRefresh}
      />
    </>
  );
}
