import type { ReactNode } from 'react';
import { AUDIT_LOG_DAY_COUNT, type AuditEntry } from '@/cloudflare/auditLogs';
import type { Zone } from '@/cloudflare/zones';
import { CardList, type CardSection } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ActivityIllustration } from '@/components/illustrations/ActivityIllustration';
import { NextPageFooter } from '@/components/NextPageFooter';
import { RefreshButton } from '@/components/RefreshButton';
import { SectionHeader } from '@/components/Section';
import { Text } from '@/components/Text';
import { useAuditLog } from '@/hooks/useAuditLog';
import { groupBy } from '@/lib/collections';
import { formatRelativeDay } from '@/lib/formatTime';
import { QueryListScreen } from '../shell/QueryListScreen';
import { AuditEntryRow } from './AuditEntryRow';

const DELAY_NOTE = 'A change can take a few minutes to appear.';

const END_OF_LOG = (
  <Text variant="caption" color="muted" className="px-4 pb-4 text-center">
    That’s all from the last {AUDIT_LOG_DAY_COUNT} days. {DELAY_NOTE}
  </Text>
);

function getDayTitle({ occurredAt }: AuditEntry): string {
  return occurredAt === '' ? 'Date unknown' : formatRelativeDay(occurredAt);
}

function groupByDay(entries: AuditEntry[]): CardSection<AuditEntry>[] {
  return Array.from(groupBy(entries, getDayTitle), ([title, items]) => ({
    key: title,
    header: <SectionHeader title={title} />,
    items,
  }));
}

type Props = { zone: Zone };

export function ActivityScreen({ zone }: Props): ReactNode {
  const logQuery = useAuditLog(zone);
  const { refetch, hasNextPage, nextPageError, loadNextPage } = logQuery;

  return (
    <QueryListScreen
      title="Activity"
      subtitle={zone.displayName}
      query={logQuery}
      emptyState={
        <EmptyState
          illustration={<ActivityIllustration />}
          title="No recent changes"
          message={`Cloudflare logged nothing for this domain in the last ${AUDIT_LOG_DAY_COUNT} days. ${DELAY_NOTE}`}
        >
          <RefreshButton onRefresh={refetch} />
        </EmptyState>
      }
    >
      {entries => (
        <CardList
          sections={groupByDay(entries)}
          getItemKey={entry => entry.id}
          renderItem={entry => <AuditEntryRow zone={zone} entry={entry} />}
          footer={
            hasNextPage ? (
              <NextPageFooter
                query={logQuery}
                buttonLabel="Show older changes"
              />
            ) : (
              END_OF_LOG
            )
          }
          onRefresh={refetch}
          onEndReached={nextPageError ? undefined : loadNextPage}
        />
      )}
    </QueryListScreen>
  );
}
