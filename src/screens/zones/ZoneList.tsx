import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { NoMatches } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { normalizeSearchText } from '@/dns/recordList';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { useLockedZoneIds, usePinnedZoneIds } from '@/hooks/useZones';
import { matchesName } from '@/lib/domainNames';
import { formatInteger } from '@/lib/formatNumber';
import { useZoneGroups, type ZoneFilter } from './useZoneGroups';
import { ZoneRow } from './ZoneRow';

const NO_MATCH_MESSAGES: Record<ZoneFilter, string> = {
  all: 'No domain in this account matches your search.',
  attention: 'No domain needs your attention.',
  pinned: 'Pin a domain from its menu to keep it at the top.',
};

type Props = {
  zones: Zone[];
  selectedZoneId: string | undefined;
  onSelect: (zoneId: string) => void;
};

export function ZoneList({
  zones,
  selectedZoneId,
  onSelect,
}: Props): ReactNode {
  const [searchText, setSearchText] = useState('');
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

  const normalizedText = normalizeSearchText(searchText);
  const visibleZones = groups[filter].filter(zone =>
    matchesName(zone.name, normalizedText),
  );

  function clearFilters(): void {
    setSearchText('');
    setFilter('all');
  }

  return (
    <>
      <SearchField
        placeholder="Search domains, records or IPs"
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4 mt-3"
      />
      <CardList
        sections={[{ key: 'zones', items: visibleZones }]}
        getItemKey={zone => zone.id}
        renderItem={zone => (
          <ZoneRow
            zone={zone}
            isLocked={lockedIds.has(zone.id)}
            isPinned={pinnedIds.has(zone.id)}
            isSelected={zone.id === selectedZoneId}
            onSelect={onSelect}
          />
        )}
        header={
          <View className="pb-3">
            <ChipGroup
              label="Filter domains"
              value={filter}
              onChange={setFilter}
              options={[
                {
                  value: 'all',
                  label: `All ${formatInteger(groups.all.length)}`,
                },
                {
                  value: 'attention',
                  label: `Needs attention ${groups.attention.length}`,
                  dotColor: groups.attention.length > 0 ? 'danger' : undefined,
                },
                { value: 'pinned', label: `Pinned ${groups.pinned.length}` },
              ]}
            />
          </View>
        }
        emptyState={
          <NoMatches
            message={NO_MATCH_MESSAGES[normalizedText ? 'all' : filter]}
            onClear={clearFilters}
          />
        }
        scrollResetKey={`${filter} ${normalizedText}`}
        onRefresh={refreshScreen}
      />
    </>
  );
}
