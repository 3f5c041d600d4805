import Lock from 'lucide-react-native/icons/lock';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Banner } from '@/components/Banner';
import { OfflineWriteBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/Button';
import { CardList, type CardSection } from '@/components/CardList';
import { ChangeRow } from '@/components/ChangeRow';
import { EmptyState } from '@/components/EmptyState';
import { FLOATING_BAR_HEIGHT, FloatingBar } from '@/components/FloatingBar';
import { NotFoundIllustration } from '@/components/illustrations/NotFoundIllustration';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionHeader } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import type { HistoryEntry } from '@/dns-changes/historyEntries';
import { recoverPendingChanges } from '@/dns-changes/pendingBatches';
import { getUndoChanges, getUndoTitle } from '@/dns-changes/undoOperation';
import type { RecordChange } from '@/dns/types';
import { useDnsHistory } from '@/hooks/useDnsHistory';
import { useDnsReview } from '@/hooks/useDnsReview';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRuntime } from '@/hooks/useRuntime';
import { useWrite } from '@/hooks/useWrite';
import { groupBy } from '@/lib/collections';
import { toDisplayName } from '@/lib/domainNames';
import { formatCount, formatInteger } from '@/lib/formatNumber';
import { formatClockTime, formatDate } from '@/lib/formatTime';
import { HISTORY_STATUS_STYLES } from './historyLabels';

type Item = { key: string; change: RecordChange; zoneName: string };

function buildSections({ batches }: HistoryEntry): CardSection<Item>[] {
  const groups = groupBy(batches, ({ zone, status }) => `${zone.id} ${status}`);
  return Array.from(groups, ([key, group]) => {
    const { zone, status } = group[0];
    const { label, color } = HISTORY_STATUS_STYLES[status];
    return {
      key,
      header: (
        <SectionHeader
          title={toDisplayName(zone.name)}
          trailing={
            status !== 'applied' && <Badge label={label} color={color} />
          }
        />
      ),
      items: group.flatMap(({ id, changes }) =>
        changes.map((change, index) => ({
          key: `${id} ${index}`,
          change,
          zoneName: zone.name,
        })),
      ),
    };
  });
}

function describeStatus({
  status,
  appliedCount,
  changeCount,
}: HistoryEntry): string {
  const total = formatCount(changeCount, 'change');
  const result =
    appliedCount === changeCount
      ? total
      : `${formatInteger(appliedCount)} of ${total} saved`;
  return status === 'partly_applied' || status === 'failed'
    ? result
    : `${HISTORY_STATUS_STYLES[status].label} · ${result}`;
}

type EntryDetailProps = { entry: HistoryEntry; isIncomplete: boolean };

function EntryDetail({ entry, isIncomplete }: EntryDetailProps): ReactNode {
  const runtime = useRuntime();
  const openReview = useDnsReview();
  const isOffline = useIsOffline();
  const recovery = useWrite(() => recoverPendingChanges(runtime));
  const { operation, batches, appliedCount, status } = entry;
  const { icon, color } = HISTORY_STATUS_STYLES[status];
  const canUndo = appliedCount > 0 && status !== 'undone';

  function reviewUndo(): void {
    openReview({
      changes: getUndoChanges(batches),
      getTitle: () => getUndoTitle(operation),
      undoneOperationId: operation.id,
    });
  }

  const header = (
    <View className="gap-3 pb-3">
      {canUndo && <OfflineWriteBanner verb="undo" />}
      <Notice
        icon={icon}
        color={color}
        title={operation.title}
        message={describeStatus(entry)}
        actions={
          status === 'pending' && !isOffline
            ? [
                {
                  label: recovery.isPending
                    ? 'Checking…'
                    : 'Check with Cloudflare',
                  onPress: recovery.run,
                },
              ]
            : []
        }
      />
      {isIncomplete && (
        <Banner
          icon={Lock}
          color="muted"
          text="This also changed locked or removed domains. Undo leaves them as they are."
        />
      )}
    </View>
  );

  return (
    <>
      <CardList
        sections={buildSections(entry)}
        getItemKey={item => item.key}
        renderItem={({ change, zoneName }) => (
          <ChangeRow change={change} zoneName={zoneName} />
        )}
        header={header}
        extraBottomPadding={FLOATING_BAR_HEIGHT}
      />
      {canUndo && (
        <FloatingBar>
          <Button
            variant="floating"
            icon={Undo}
            label={`Undo ${formatCount(appliedCount, 'change')}`}
            isDisabled={isOffline}
            onPress={reviewUndo}
          />
        </FloatingBar>
      )}
    </>
  );
}

type Props = { operationId: string };

export function HistoryEntryScreen({ operationId }: Props): ReactNode {
  const historyQuery = useDnsHistory();
  const entry = historyQuery.data?.entries.find(
    ({ operation }) => operation.id === operationId,
  );
  const createdAt = entry?.operation.createdAt;

  return (
    <Screen>
      <View className="w-full max-w-[640px] flex-1 self-center">
        <ScreenHeader
          title="Change details"
          subtitle={
            createdAt &&
            `${formatDate(createdAt)}, ${formatClockTime(createdAt)}`
          }
        />
        <QueryState
          isFullScreen
          query={historyQuery}
          skeleton={<SkeletonRows rowCount={4} hasTile={false} />}
        >
          {({ incompleteOperationIds }) =>
            entry ? (
              <EntryDetail
                entry={entry}
                isIncomplete={incompleteOperationIds.has(operationId)}
              />
            ) : (
              <ScreenScrollView>
                <EmptyState
                  illustration={<NotFoundIllustration />}
                  title="Change not found"
                  message="It’s no longer in History, or its domain is locked."
                />
              </ScreenScrollView>
            )
          }
        </QueryState>
      </View>
    </Screen>
  );
}
