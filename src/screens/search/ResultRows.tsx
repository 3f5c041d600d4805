import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { LetterTile } from '@/components/LetterTile';
import { Row } from '@/components/Row';
import type { CachedZone } from '@/dns-changes/cachedZones';
import type { DnsRecord } from '@/dns/types';
import { RecordRow } from '../dns/RecordRow';
import { useZoneAccountSwitch } from './useZoneAccountSwitch';

// The zone arrives as scalars, because its object is new in every snapshot of the cache.
type RecordResultProps = {
  record: DnsRecord;
  zoneName: string;
  credentialId: string;
  accountId: string;
};

export const RecordResultRow = memo(function RecordResultRow({
  record,
  zoneName,
  credentialId,
  accountId,
}: RecordResultProps): ReactNode {
  const switchAccount = useZoneAccountSwitch();

  function openRecord(): void {
    switchAccount({ credentialId, accountId });
    router.navigate({
      pathname: '/modals/record',
      params: { zoneId: record.zoneId, recordId: record.id },
    });
  }

  return (
    <RecordRow
      showsType
      record={record}
      zoneName={zoneName}
      onPress={openRecord}
    />
  );
});

type ZoneResultProps = { zone: CachedZone; onSelect: (zoneId: string) => void };

/** A zone of another account. */
export const ZoneResultRow = memo(function ZoneResultRow({
  zone,
  onSelect,
}: ZoneResultProps): ReactNode {
  const switchAccount = useZoneAccountSwitch();
  return (
    <Row
      leading={<LetterTile name={zone.displayName} />}
      title={zone.displayName}
      subtitle={zone.accountName}
      numberOfLines={1}
      onPress={() => {
        switchAccount(zone);
        onSelect(zone.id);
      }}
    />
  );
});
