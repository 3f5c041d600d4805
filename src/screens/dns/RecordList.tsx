import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { NoMatches } from '@/components/EmptyState';
import { FLOATING_BAR_HEIGHT, FloatingBar } from '@/components/FloatingBar';
import { IconButton } from '@/components/IconButton';
import { RecordTypeBadge } from '@/components/RecordTypeBadge';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import {
  countRecords,
  filterRecordGroups,
  type RecordGroup,
} from '@/dns/recordList';
import { getRecordType } from '@/dns/recordTypes';
import type { DnsRecord } from '@/dns/types';
import { formatCount, formatInteger } from '@/lib/formatNumber';
import { HistoryButton } from '../history/HistoryButton';
import { DnsMenuButton } from './DnsMenuButton';
import { RecordRow } from './RecordRow';
import { SelectionBar } from './SelectionBar';
import { useRecordSelection } from './useRecordSelection';

const ALL_TYPES = 'all';

type Props = {
  groups: RecordGroup[];
  zone: Zone;
  onOpenRecord: (record?: DnsRecord) => void;
  onRefresh: () => Promise<unknown>;
};

function getWritableRecords(groups: RecordGroup[]): DnsRecord[] {
  return groups
    .flatMap(({ entries }) => entries.map(({ record }) => record))
    .filter(record => !record.isReadOnly);
}

function GroupHeader({
  type,
  recordCount,
}: {
  type: string;
  recordCount: number;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-0.5 pb-2 pt-1">
      <RecordTypeBadge type={type} />
      <Text role="heading" variant="caption" color="muted" className="flex-1">
        {getRecordType(type)?.title ?? 'Other records'}
      </Text>
      <Text variant="caption" color="muted" isTabular>
        {formatInteger(recordCount)}
      </Text>
    </View>
  );
}

export function RecordList({
  groups,
  zone,
  onOpenRecord,
  onRefresh,
}: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [chosenType, setChosenType] = useState(ALL_TYPES);
  const { selectedIds, selectIds, toggleRecord, endSelection } =
    useRecordSelection();

  const recordCount = countRecords(groups);
  // The chosen type loses its chip when its last record is deleted.
  const chosenGroup = groups.find(group => group.type === chosenType);
  const visibleGroups = filterRecordGroups(
    chosenGroup ? [chosenGroup] : groups,
    searchText,
  );

  function clearFilters(): void {
    setSearchText('');
    setChosenType(ALL_TYPES);
  }

  return (
    <>
      <View className="mx-4 mt-3 flex-row items-center gap-2">
        <SearchField
          placeholder={`Search ${formatCount(recordCount, 'record')}`}
          value={searchText}
          onChangeText={setSearchText}
          className="flex-1"
        />
        {selectedIds ? (
          <IconButton icon={X} label="Stop selecting" onPress={endSelection} />
        ) : (
          <>
            <HistoryButton zoneId={zone.id} />
            <DnsMenuButton zone={zone} onSelectRecords={() => selectIds([])} />
          </>
        )}
      </View>
      <CardList
        sections={visibleGroups.map(({ type, entries }) => ({
          key: type,
          header: <GroupHeader type={type} recordCount={entries.length} />,
          items: entries,
        }))}
        getItemKey={entry => entry.record.id}
        renderItem={entry => (
          <RecordRow
            record={entry.record}
            zoneName={zone.name}
            isChecked={selectedIds?.has(entry.record.id)}
            onPress={selectedIds ? toggleRecord : onOpenRecord}
            onLongPress={toggleRecord}
          />
        )}
        header={
          <View className="pb-3">
            <ChipGroup
              label="Filter by type"
              value={chosenGroup?.type ?? ALL_TYPES}
              onChange={setChosenType}
              options={[
                { value: ALL_TYPES, label: 'All' },
                ...groups.map(({ type, entries }) => ({
                  value: type,
                  label: `${type} ${formatInteger(entries.length)}`,
                })),
              ]}
            />
          </View>
        }
        emptyState={
          <NoMatches
            message="No record has that name, value or comment."
            onClear={clearFilters}
          />
        }
        scrollResetKey={`${chosenType} ${searchText}`}
        extraBottomPadding={FLOATING_BAR_HEIGHT}
        onRefresh={onRefresh}
      />
      <FloatingBar>
        {selectedIds ? (
          <SelectionBar
            zone={zone}
            selectedRecords={getWritableRecords(groups).filter(({ id }) =>
              selectedIds.has(id),
            )}
            visibleRecords={getWritableRecords(visibleGroups)}
            onSelectIds={selectIds}
          />
        ) : (
          <Button
            variant="floating"
            icon={Plus}
            label="Add record"
            onPress={onOpenRecord}
          />
        )}
      </FloatingBar>
    </>
  );
}
