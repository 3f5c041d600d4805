import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AUDIT_LOG_DAY_COUNT, type AuditEntry } from '@/cloudflare/auditLogs';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { CardList, type CardSection } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { ActivityIllustration } from '@/components/illustrations/ActivityIllustration';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryError } from '@/components/QueryError';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionHeader } from '@/components/Section';
import { SkeletonBar, SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useAuditLog } from '@/hooks/useAuditLog';
import { groupBy } from '@/lib/collections';
import { formatDate } from '@/lib/formatTime';
import { CredentialGate } from '../shell/CredentialGate';
import { AuditEntryRow } from './AuditEntryRow';

const DELAY_NOTE = 'A change can take a few minutes to appear.';

function getDayTitle({ occurredAt }: AuditEntry): string {
  if (occurredAt === '') return 'Date unknown';
  if (dayjs().isSame(occurredAt, 'day')) return 'Today';
  if (dayjs().subtract(1, 'day').isSame(occurredAt, 'day')) return 'Yesterday';
  return formatDate(occurredAt);
}

function groupByDay(entries: AuditEntry[]): CardSection<AuditEntry>[] {
  return Array.from(groupBy(entries, getDayTitle), ([title, items]) => ({
    key: title,
    header: <SectionHeader title={title} />,
    items,
  }));
}

type Props = { zone: Zone };

function AuditLog({ zone }: Props): ReactNode {
  const logQuery = useAuditLog(zone);
  const { data, error, dataUpdatedAt, refetch } = logQuery;
  const { hasNextPage, isFetchNextPageError, fetchNextPage } = logQuery;

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter(): ReactElement {
    if (logQuery.isFetchingNextPage) return <SkeletonRows rowCount={2} />;
    if (error && isFetchNextPageError)
      return <QueryError error={error} onRetry={loadNextPage} />;
    if (hasNextPage)
      return (
        <Button
          variant="secondary"
          label="Show older changes"
          onPress={loadNextPage}
        />
      );
    return (
      <Text variant="caption" color="muted" className="px-6 text-center">
        That’s all from the last {AUDIT_LOG_DAY_COUNT} days. {DELAY_NOTE}
      </Text>
    );
  }

  const noActivity = (
    <ScreenScrollView onRefresh={refetch}>
      <EmptyState
        illustration={<ActivityIllustration />}
        title="No recent changes"
        message={`Cloudflare logged nothing for this domain in the last ${AUDIT_LOG_DAY_COUNT} days. ${DELAY_NOTE}`}
      >
        <Button
          variant="secondary"
          label="Refresh"
          isLoading={logQuery.isFetching}
          onPress={refetch}
        />
      </EmptyState>
    </ScreenScrollView>
  );

  return (
    <>
      <OfflineBanner updatedAt={dataUpdatedAt} className="mx-4 mt-3" />
      <QueryState
        isFullScreen
        // The footer reports the failure of a later page.
        query={{
          data,
          dataUpdatedAt,
          refetch,
          error: isFetchNextPageError ? null : error,
        }}
        skeleton={
          <>
            <SkeletonBar className="mt-1.5 h-3 w-16" />
            <SkeletonRows rowCount={7} />
          </>
        }
      >
        {entries =>
          entries.length === 0 ? (
            noActivity
          ) : (
            <CardList
              sections={groupByDay(entries)}
              getItemKey={entry => entry.id}
              renderItem={entry => <AuditEntryRow zone={zone} entry={entry} />}
              footer={<View className="pb-4">{renderFooter()}</View>}
              onRefresh={refetch}
              onEndReached={error ? undefined : loadNextPage}
            />
          )
        }
      </QueryState>
    </>
  );
}

export function ActivityScreen({ zone }: Props): ReactNode {
  return (
    <Screen>
      <View className="w-full max-w-[720px] flex-1 self-center">
        <ScreenHeader title="Activity" subtitle={zone.displayName} />
        <CredentialGate>
          <AuditLog zone={zone} />
        </CredentialGate>
      </View>
    </Screen>
  );
}
