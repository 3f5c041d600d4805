import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import type { AuditEntry } from '@/cloudflare/auditLogs';
import type { Zone } from '@/cloudflare/zones';
import { Card } from '@/components/Card';
import { CopyRow, DetailRow } from '@/components/DetailRow';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Sheet } from '@/components/Sheet';
import { SkeletonRows } from '@/components/Skeleton';
import { useAuditLog } from '@/hooks/useAuditLog';
import { formatExactTime } from '@/lib/formatTime';
import {
  describeAction,
  describeActor,
  describeContext,
  describeSubject,
} from './auditLabels';

function EntryDetails({ entry }: { entry: AuditEntry }): ReactNode {
  const { occurredAt, actorEmail, tokenName, ipAddress, hasFailed } = entry;
  const context = describeContext(entry);
  return (
    <Card>
      <DetailRow label="Who" value={describeActor(entry)} />
      {context !== undefined && <DetailRow label="Using" value={context} />}
      {actorEmail !== '' && tokenName !== '' && (
        <DetailRow label="Token" value={tokenName} />
      )}
      {occurredAt !== '' && (
        <DetailRow label="When" value={formatExactTime(occurredAt)} />
      )}
      <DetailRow label="Result" value={hasFailed ? 'Failed' : 'Succeeded'} />
      {ipAddress !== '' && <CopyRow label="IP address" value={ipAddress} />}
    </Card>
  );
}

type Props = { zone: Zone; entryId: string };

export function AuditEntrySheet({ zone, entryId }: Props): ReactNode {
  const logQuery = useAuditLog(zone, { refetchOnMount: false });
  const entry = logQuery.data?.find(({ id }) => id === entryId);
  return (
    <Sheet
      title={entry ? describeAction(entry) : 'Activity'}
      subtitle={
        entry?.subject
          ? describeSubject(entry.subject, zone.name)
          : zone.displayName
      }
    >
      <QueryState
        query={logQuery}
        skeleton={<SkeletonRows rowCount={4} hasTile={false} />}
      >
        {() =>
          entry ? (
            <EntryDetails entry={entry} />
          ) : (
            <Notice
              icon={ScrollText}
              title="This change is not in the recent activity"
            />
          )
        }
      </QueryState>
    </Sheet>
  );
}
