import { useState, type ReactNode } from 'react';
import type { Zone } from '@/cloudflare/zones';
import { EmptyState } from '@/components/EmptyState';
import { NotFoundIllustration } from '@/components/illustrations/NotFoundIllustration';
import { ModalScreen } from '@/components/ModalScreen';
import { QueryState } from '@/components/QueryState';
import { SkeletonRows } from '@/components/Skeleton';
import { getRecordType } from '@/dns/recordTypes';
import type { DnsRecord } from '@/dns/types';
import { useDnsRecords } from '@/hooks/useDnsRecords';
import { ReadOnlyRecord } from './ReadOnlyRecord';
import { RecordEditor } from './RecordEditor';

type Props = {
  zone: Zone;
  /** Undefined for a new record. */
  recordId: string | undefined;
};

export function RecordModal({ zone, recordId }: Props): ReactNode {
  const recordsQuery = useDnsRecords(zone.id);
  // The editor keeps the version that it opened with, so a background refresh neither resets it nor hides a conflict.
  const [record, setRecord] = useState<DnsRecord>();
  const listedRecord = recordsQuery.data?.find(({ id }) => id === recordId);
  if (!record && listedRecord) setRecord(listedRecord);

  if (!recordId) return <RecordEditor zone={zone} />;
  if (record) {
    const isEditable =
      !record.isReadOnly && getRecordType(record.type) !== undefined;
    return isEditable ? (
      <RecordEditor zone={zone} record={record} />
    ) : (
      <ReadOnlyRecord zone={zone} record={record} />
    );
  }
  return (
    <ModalScreen title="Record" subtitle={zone.displayName}>
      <QueryState
        query={recordsQuery}
        skeleton={<SkeletonRows rowCount={4} hasTile={false} />}
      >
        {() => (
          <EmptyState
            illustration={<NotFoundIllustration />}
            title="Record not found"
            message="It has been deleted or replaced."
          />
        )}
      </QueryState>
    </ModalScreen>
  );
}
