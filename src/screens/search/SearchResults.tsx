import { router } from 'expo-router';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { CardList, type CardSection } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { SearchIllustration } from '@/components/illustrations/SearchIllustration';
import { SectionHeader } from '@/components/Section';
import type { CachedZone, CachedZones } from '@/dns-changes/cachedZones';
import { RECORDS_MAX_AGE_MS } from '@/dns-changes/loadZoneRecords';
import { describeScope } from '@/dns/describeChange';
import { countRecords, normalizeSearchText } from '@/dns/recordList';
import { searchZones, type IndexedZone } from '@/dns/recordSearch';
import { countReplaceableRecords, parseTarget } from '@/dns/replacement';
import type { DnsRecord } from '@/dns/types';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { ZoneLoader } from '@/hooks/useZoneLoader';
import { matchesName } from '@/lib/domainNames';
import { formatCount } from '@/lib/formatNumber';
import { CoverageCard } from './CoverageCard';
import { isCoverageComplete } from './describeCoverage';
import { RecordResultRow, ZoneResultRow } from './ResultRows';

type Item =
  | { kind: 'accountZone'; zone: Zone }
  | { kind: 'otherZone'; zone: CachedZone }
  | { kind: 'record'; zone: CachedZone; record: DnsRecord };

export type ZoneResultProps = {
  accountZones: Zone[];
  /** Renders one of `accountZones`. */
  renderZone: (zone: Zone) => ReactNode;
  onSelectZone: (zoneId: string) => void;
};

type Props = ZoneResultProps & {
  text: string;
  cache: CachedZones;
  index: IndexedZone<CachedZone>[];
  loader: ZoneLoader;
};

function findZones(
  text: string,
  accountZones: Zone[],
  allZones: CachedZone[],
): Item[] {
  const normalizedText = normalizeSearchText(text);
  const accountZoneIds = new Set(accountZones.map(zone => zone.id));
  const items: Item[] = [
    ...accountZones.map((zone): Item => ({ kind: 'accountZone', zone })),
    ...allZones
      .filter(zone => !accountZoneIds.has(zone.id))
      .map((zone): Item => ({ kind: 'otherZone', zone })),
  ];
  return items.filter(({ zone }) => matchesName(zone.name, normalizedText));
}

function buildSections(
  zoneItems: Item[],
  matches: IndexedZone<CachedZone>[],
): CardSection<Item>[] {
  return [
    {
      key: 'zones',
      header: <SectionHeader title="Domains" />,
      items: zoneItems,
    },
    ...matches.map(({ zone, entries }) => ({
      key: zone.id,
      header: (
        <SectionHeader title={zone.displayName} trailing={zone.accountName} />
      ),
      items: entries.map(({ record }): Item => ({
        kind: 'record',
        zone,
        record,
      })),
    })),
  ].filter(section => section.items.length > 0);
}

function describeMatches(matches: IndexedZone<CachedZone>[]): string {
  return matches.length > 0
    ? describeScope(
        countRecords(matches),
        matches.map(({ zone }) => zone.name),
      )
    : 'No matching records';
}

export function SearchResults({
  text,
  cache,
  index,
  loader,
  accountZones,
  renderZone,
  onSelectZone,
}: Props): ReactNode {
  const isOffline = useIsOffline();
  const matches = searchZones(index, text);
  const sections = buildSections(
    findZones(text, accountZones, cache.zones),
    matches,
  );
  const target = parseTarget(text);
  const replaceableCount = target
    ? countReplaceableRecords(matches, target.value)
    : 0;
  const isComplete = isCoverageComplete(cache);

  function openReplace(): void {
    Keyboard.dismiss();
    router.navigate({
      pathname: '/modals/replace',
      params: { value: target?.value },
    });
  }

  function renderItem(item: Item): ReactNode {
    switch (item.kind) {
      case 'accountZone':
        return renderZone(item.zone);
      case 'otherZone':
        return <ZoneResultRow zone={item.zone} onSelect={onSelectZone} />;
      case 'record':
        return (
          <RecordResultRow
            record={item.record}
            zoneName={item.zone.name}
            credentialId={item.zone.credentialId}
            accountId={item.zone.accountId}
          />
        );
    }
  }

  // The buttons stand above the results, where the keyboard does not cover them.
  const header = (
    <View className="gap-3 pb-3">
      <CoverageCard
        title={
          index.length > 0
            ? describeMatches(matches)
            : 'Records not searched yet'
        }
        cache={cache}
        loader={loader}
      />
      {replaceableCount > 0 && (
        <Button
          icon={ArrowRightLeft}
          label={`Replace in ${formatCount(replaceableCount, 'record')}`}
          isDisabled={isOffline}
          onPress={openReplace}
        />
      )}
      {sections.length === 0 &&
        cache.isRestored &&
        !isComplete &&
        !loader.progress && (
          <Button
            label="Search all domains"
            isDisabled={isOffline}
            onPress={() => loader.loadZones(RECORDS_MAX_AGE_MS)}
          />
        )}
    </View>
  );

  const noMatches = (
    <EmptyState
      illustration={<SearchIllustration />}
      title={isComplete ? 'No matches' : 'No matches yet'}
      message={
        isComplete
          ? 'No domain or record matches your search.'
          : 'Only the domains loaded on this device have been searched.'
      }
    />
  );

  return (
    <CardList
      sections={sections}
      getItemKey={item =>
        item.kind === 'record' ? item.record.id : item.zone.id
      }
      renderItem={renderItem}
      header={header}
      emptyState={cache.isRestored ? noMatches : undefined}
      scrollResetKey={text}
    />
  );
}
