import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  COMPUTE_KINDS,
  getComputeId,
  type ComputeKind,
  type ComputeReference,
} from '@/cloudflare/compute';
import { CardList } from '@/components/CardList';
import type { Option } from '@/components/ChipGroup';
import { NoMatches } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SkeletonRows } from '@/components/Skeleton';
import { COMPUTE_LIST_KEY } from '@/hooks/useComputeLists';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { formatInteger } from '@/lib/formatNumber';
import { getAccessibleData } from '@/query/accessibleData';
import type { QueryStatus } from '@/query/queryStatus';
import type { ComputeItem } from './computeItems';
import { COMPUTE_KIND_STYLES } from './computeLabels';
import { ComputeRow } from './ComputeRow';
import { NoComputeItems } from './NoComputeItems';

type Filter = ComputeKind | 'all';

type Props = {
  accountId: string;
  /** The sorted items of both `queries`. */
  items: ComputeItem[];
  queries: Record<ComputeKind, QueryStatus<ComputeItem[]>>;
  selectedId: string | undefined;
  onSelect: (reference: ComputeReference) => void;
};

export function ComputeList({
  accountId,
  items,
  queries,
  selectedId,
  onSelect,
}: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const refreshScreen = useRefreshScreen(COMPUTE_LIST_KEY);
  const now = useCurrentTime();

  const normalizedText = searchText.trim().toLowerCase();
  const visibleKinds = COMPUTE_KINDS.filter(
    kind => filter === 'all' || kind === filter,
  );
  const visibleItems = items.filter(
    ({ kind, name }) =>
      visibleKinds.includes(kind) &&
      name.toLowerCase().includes(normalizedText),
  );
  const countItems = (kind: ComputeKind): number | undefined =>
    getAccessibleData(queries[kind])?.length;
  const isLoading = visibleKinds.some(
    kind => !queries[kind].data && !queries[kind].error,
  );

  function buildKindOption(kind: ComputeKind): Option<Filter> {
    const { pluralLabel } = COMPUTE_KIND_STYLES[kind];
    const count = countItems(kind);
    return {
      value: kind,
      label:
        count === undefined
          ? pluralLabel
          : `${pluralLabel} ${formatInteger(count)}`,
    };
  }

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  function renderEmptyState(): ReactElement | undefined {
    if (visibleKinds.some(countItems)) {
      return (
        <NoMatches
          message="Nothing in this list matches your search."
          onClear={clearFilters}
        />
      );
    }
    const emptyKind = visibleKinds.find(kind => countItems(kind) === 0);
    return (
      emptyKind && <NoComputeItems accountId={accountId} kind={emptyKind} />
    );
  }

  if (COMPUTE_KINDS.every(kind => countItems(kind) === 0)) {
    return (
      <ScreenScrollView onRefresh={refreshScreen}>
        <NoComputeItems accountId={accountId} />
      </ScreenScrollView>
    );
  }

  return (
    <>
      <SearchField
        placeholder="Search Workers and Pages"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mt-3"
      />
      <CardList
        sections={[{ key: 'compute', items: visibleItems }]}
        getItemKey={getComputeId}
        renderItem={item => (
          <ComputeRow
            item={item}
            now={now}
            isSelected={getComputeId(item) === selectedId}
            onSelect={onSelect}
          />
        )}
        header={
          <View className="gap-3 pb-3">
            <SegmentedControl
              label="Filter by kind"
              value={filter}
              onChange={setFilter}
              options={[
                { value: 'all', label: `All ${formatInteger(items.length)}` },
                ...COMPUTE_KINDS.map(buildKindOption),
              ]}
            />
            {visibleKinds.map(kind => (
              <QueryState key={kind} query={queries[kind]} skeleton={null}>
                {() => null}
              </QueryState>
            ))}
          </View>
        }
        footer={isLoading ? <SkeletonRows rowCount={2} /> : undefined}
        emptyState={isLoading ? undefined : renderEmptyState()}
        scrollResetKey={`${filter} ${normalizedText}`}
        onRefresh={refreshScreen}
      />
    </>
  );
}
