import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Zone } from '@/cloudflare/zones';
import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { HistoryIllustration } from '@/components/illustrations/HistoryIllustration';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SectionHeader } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useDnsHistory, type DnsHistory } from '@/hooks/useDnsHistory';
import { groupBy } from '@/lib/collections';
import { formatRelativeDay } from '@/lib/formatTime';
import { MAX_HISTORY_OPERATIONS } from '@/stores/dnsHistoryStore';
import { HistoryRow } from './HistoryRow';

const SCOPE_OPTIONS = [
  { value: 'zone', label: 'This domain' },
  { value: 'all', label: 'All domains' },
];

type HistoryListProps = { history: DnsHistory; zoneId: string | undefined };

function HistoryList({ history, zoneId }: HistoryListProps): ReactNode {
  const entries = history.entries.filter(
    ({ batches }) => !zoneId || batches.some(batch => batch.zone.id === zoneId),
  );
  const footnote = (
    <Text
      variant="caption"
      color="muted"
      className="px-4 pb-4 pt-1 text-center"
    >
      The last {MAX_HISTORY_OPERATIONS} entries are kept, only on this device.
      {!zoneId &&
        history.incompleteOperationIds.size > 0 &&
        ' Locked and removed domains aren’t shown.'}
    </Text>
  );

  if (entries.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          illustration={<HistoryIllustration />}
          title="No changes yet"
          message="Every DNS change you make on this device is listed here, ready to undo."
        />
        {footnote}
      </ScreenScrollView>
    );
  }
  return (
    <CardList
      sections={Array.from(
        groupBy(entries, ({ operation }) =>
          formatRelativeDay(operation.createdAt),
        ),
        ([day, items]) => ({
          key: day,
          header: <SectionHeader title={day} />,
          items,
        }),
      )}
      getItemKey={entry => entry.operation.id}
      renderItem={entry => <HistoryRow entry={entry} />}
      footer={footnote}
      scrollResetKey={zoneId}
    />
  );
}

type Props = {
  /** Undefined shows the history of all zones. */
  zone?: Zone;
};

export function HistoryScreen({ zone }: Props): ReactNode {
  const historyQuery = useDnsHistory();
  const [scope, setScope] = useState('zone');
  const scopeZone = scope === 'zone' ? zone : undefined;

  return (
    <Screen>
      <View className="w-full max-w-[640px] flex-1 self-center">
        <ScreenHeader
          title="History"
          subtitle={scopeZone?.displayName ?? 'DNS changes in all domains'}
        />
        {zone && (
          <View className="px-4 pb-1 pt-2">
            <ChipGroup
              label="Show history of"
              options={SCOPE_OPTIONS}
              value={scope}
              onChange={setScope}
            />
          </View>
        )}
        <QueryState
          isFullScreen
          query={historyQuery}
          skeleton={<SkeletonRows rowCount={4} />}
        >
          {history => <HistoryList history={history} zoneId={scopeZone?.id} />}
        </QueryState>
      </View>
    </Screen>
  );
}
