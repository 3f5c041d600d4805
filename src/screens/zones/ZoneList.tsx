import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { NoMatches } from '@/components/EmptyState';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { useLockedZoneIds, usePinnedZoneIds } from '@/hooks/useZones';
import { formatInteger } from '@/lib/formatNumber';
import { SearchBar } from '../search/SearchBar';
import { SearchView } from '../search/SearchView';
import { useZoneGroups, type ZoneFilter } from './useZoneGroups';
import { ZoneRow } from './ZoneRow';

type Props = {
  zones: Zone[];
  selectedZoneId: string | undefined;
  /** Undefined while the search is closed. */
  searchText: string | undefined;
  onSearchTextChange: (text: string | undefined) => void;
  onSelect: (zoneId: string) => void;
};

export function ZoneList({
  zones,
  selectedZoneId,
  searchText,
  onSearchTextChange,
  onSelect,
}: Props): ReactNode {
  const [filter, setFilter] = useState<ZoneFilter>('all');
  const groups = useZoneGroups(zones);
  const lockedIds = useLockedZoneIds();
  const pinnedIds = usePinnedZoneIds();
  const refreshScreen = useRefreshScreen(
    'zones',
    'accounts',
    'ssl-mode',
    'insights',
  );

  function renderZone(zone: Zone): ReactNode {
    return (
      <ZoneRow
        zone={zone}
        isLocked={lockedIds.has(zone.id)}
        isPinned={pinnedIds.has(zone.id)}
        isSelected={zone.id === selectedZoneId}
        onSelect={onSelect}
      />
    );
  }

  const filterChips = (
    <View className="pb-3">
      <ChipGroup
        label="Filter domains"
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'all', label: `All ${formatInteger(groups.all.length)}` },
          {
            value: 'attention',
            label: `Needs attention ${groups.attention.length}`,
            dotColor: groups.attention.length > 0 ? 'danger' : undefined,
          },
          { value: 'pinned', label: `Pinned ${groups.pinned.length}` },
        ]}
      />
    </View>
  );

  return (
    <>
      <SearchBar text={searchText} onChangeText={onSearchTextChange} />
      {searchText === undefined ? (
        <CardList
          sections={[{ key: 'zones', items: groups[filter] }]}
          getItemKey={zone => zone.id}
          renderItem={renderZone}
          header={filterChips}
          emptyState={
            <NoMatches
              message={
                filter === 'pinned'
                  ? 'Pin a domain from its menu to keep it at the top.'
                  : 'No domain needs your attention.'
              }
              onClear={() => setFilter('all')}
            />
          }
          scrollResetKey={filter}
          onRefresh={refreshScreen}
        />
      ) : (
        <SearchView
          text={searchText}
          onChangeText={onSearchTextChange}
          accountZones={groups.all}
          renderZone={renderZone}
          onSelectZone={onSelect}
        />
      )}
    </>
  );
}
