import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { SecurityInsight } from '@/cloudflare/insights';
import type { Zone } from '@/cloudflare/zones';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { NoIssuesIllustration } from '@/components/illustrations/NoIssuesIllustration';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SEVERITY_STYLES, SeverityBadge } from '@/components/SeverityBadge';
import { useInsights } from '@/hooks/useInsights';
import { useIsPro } from '@/hooks/usePro';
import { useClose } from '@/hooks/useSheets';
import { groupBy } from '@/lib/collections';
import { formatInteger } from '@/lib/formatNumber';
import { LockedReportNotice } from '@/modals/security/LockedReportNotice';
import { QueryListScreen } from '../shell/QueryListScreen';
import { IssueRow } from './IssueRow';

const TITLE = 'Attack surface';
const ALL_SEVERITIES = 'all';

type Props = { zone: Zone; initialSeverity: string | undefined };

function IssueList({
  zone,
  initialSeverity = ALL_SEVERITIES,
  insights,
  onRefresh,
}: Props & {
  insights: SecurityInsight[];
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const [chosenSeverity, setChosenSeverity] = useState(initialSeverity);
  const groups = [...groupBy(insights, insight => insight.severity)].map(
    ([severity, items]) => ({ severity, items }),
  );
  // The chosen severity loses its chip when its last issue is dismissed.
  const chosenGroup = groups.find(group => group.severity === chosenSeverity);
  const visibleGroups = chosenGroup ? [chosenGroup] : groups;

  return (
    <CardList
      sections={visibleGroups.map(({ severity, items }) => ({
        key: severity,
        header: (
          <View className="flex-row px-0.5 pb-2 pt-1">
            <SeverityBadge severity={severity} />
          </View>
        ),
        items,
      }))}
      getItemKey={insight => insight.id}
      renderItem={insight => <IssueRow zone={zone} insight={insight} />}
      header={
        <View className="pb-3">
          <ChipGroup
            label="Filter by severity"
            value={chosenGroup?.severity ?? ALL_SEVERITIES}
            onChange={setChosenSeverity}
            options={[
              {
                value: ALL_SEVERITIES,
                label: `All ${formatInteger(insights.length)}`,
              },
              ...groups.map(({ severity, items }) => ({
                value: severity,
                label: `${SEVERITY_STYLES[severity].label} ${formatInteger(items.length)}`,
              })),
            ]}
          />
        </View>
      }
      scrollResetKey={chosenSeverity}
      onRefresh={onRefresh}
    />
  );
}

export function IssuesScreen({ zone, initialSeverity }: Props): ReactNode {
  const insightsQuery = useInsights(zone.id);
  const isPro = useIsPro();
  const close = useClose();

  if (!isPro) {
    return (
      <Screen>
        <ScreenHeader title={TITLE} subtitle={zone.displayName} />
        <ScreenScrollView>
          <LockedReportNotice />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <QueryListScreen
      title={TITLE}
      subtitle={zone.displayName}
      query={insightsQuery}
      emptyState={
        <EmptyState
          illustration={<NoIssuesIllustration />}
          title="No open issues"
          message="Cloudflare scans this domain at least once a week, and what it finds shows up here."
        >
          <Button variant="secondary" label="Done" onPress={close} />
        </EmptyState>
      }
    >
      {insights => (
        <IssueList
          zone={zone}
          initialSeverity={initialSeverity}
          insights={insights}
          onRefresh={insightsQuery.refetch}
        />
      )}
    </QueryListScreen>
  );
}
