import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { countRecords } from '@/dns/recordList';
import { indexZones } from '@/dns/recordSearch';
import { useCachedZones } from '@/hooks/useCachedZones';
import { useZoneLoader } from '@/hooks/useZoneLoader';
import { formatCount } from '@/lib/formatNumber';
import { CoverageCard } from './CoverageCard';
import { RecentSearches } from './RecentSearches';
import { SearchResults, type ZoneResultProps } from './SearchResults';

type Props = ZoneResultProps & {
  text: string;
  onChangeText: (text: string) => void;
};

/** Mounting it restores and indexes the cached records, so that neither the launch nor the first keystroke does. */
export function SearchView({
  text,
  onChangeText,
  ...zoneProps
}: Props): ReactNode {
  const cache = useCachedZones();
  const index = indexZones(cache.zones);
  const loader = useZoneLoader();

  if (text.trim() !== '')
    return (
      <SearchResults
        {...zoneProps}
        text={text}
        cache={cache}
        index={index}
        loader={loader}
      />
    );

  const recordCount = countRecords(index);
  return (
    <ScreenScrollView>
      <CoverageCard
        title={
          recordCount > 0
            ? `${formatCount(recordCount, 'record')} ready to search`
            : 'No records on this device yet'
        }
        cache={cache}
        loader={loader}
      />
      <View>
        <RecentSearches onChoose={onChangeText} />
      </View>
    </ScreenScrollView>
  );
}
