import { useState, type ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { ModalScreen } from '@/components/ModalScreen';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryState } from '@/components/QueryState';
import { SkeletonRows } from '@/components/Skeleton';
import { useDnsRecords } from '@/hooks/useDnsRecords';
import { ImportPreview } from './ImportPreview';
import { SourcePicker, type ImportSource } from './SourcePicker';

type Props = { zone: Zone };

export function ImportModal({ zone }: Props): ReactNode {
  const recordsQuery = useDnsRecords(zone.id);
  const [source, setSource] = useState<ImportSource>();

  if (source && recordsQuery.data) {
    return (
      <ImportPreview
        zone={zone}
        source={source}
        records={recordsQuery.data}
        recordsUpdatedAt={recordsQuery.dataUpdatedAt}
        onChangeSource={() => setSource(undefined)}
      />
    );
  }
  return (
    <ModalScreen title="Import records" subtitle={zone.displayName}>
      <OfflineBanner updatedAt={recordsQuery.dataUpdatedAt} />
      <QueryState query={recordsQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {() => <SourcePicker onPick={setSource} />}
      </QueryState>
    </ModalScreen>
  );
}
