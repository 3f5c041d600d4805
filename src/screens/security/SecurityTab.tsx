import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getCursor } from '@/cloudflare/eventFeed';
import type { WafEvent } from '@/cloudflare/firewallEvents';
import type { Zone } from '@/cloudflare/zones';
import { CardList, type CardSection } from '@/components/CardList';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFirewallEvents } from '@/hooks/useFirewallEvents';
import { useInsights } from '@/hooks/useInsights';
import { useRefreshScreen } from '@/hooks/useRefreshScreen';
import { formatRelativeTime } from '@/lib/formatTime';
import { getAccessibleData } from '@/query/accessibleData';
import { AttackSurfaceSection } from './AttackSurfaceSection';
import { EventFeedHeader } from './EventFeedHeader';
import { EventRow } from './EventRow';
import { PageLoader } from './PageLoader';
import { useEventFilters } from './useEventFilters';

// The list keeps its first visible cell in place. While that is this spacer, new events appear
// under the filters; further down it is a row, and they are inserted out of view.
const ANCHOR_SECTION: CardSection<WafEvent> = {
  key: 'anchor',
  header: <View className="h-3" />,
  items: [],
};

type Props = { zone: Zone };

export function SecurityTab({ zone }: Props): ReactNode {
  const filters = useEventFilters();
  const { feedQuery, loadPage, getPageStatus } = useFirewallEvents(
    zone.id,
    filters.filter,
  );
  const insightsUpdatedAt = useInsights(zone.id).dataUpdatedAt;
  const refreshScreen = useRefreshScreen(zone.id);
  const now = useCurrentTime();

  const feed = filters.isSearchValid
    ? (getAccessibleData(feedQuery) ?? [])
    : [];
  const endCursor = getCursor(feed.at(-1));

  function renderPageLoader(cursor: WafEvent, text: string): ReactElement {
    return (
      <PageLoader
        text={text}
        status={getPageStatus(cursor)}
        onLoad={() => loadPage(cursor)}
      />
    );
  }

  function loadOlderEvents(): void {
    if (endCursor && getPageStatus(endCursor) === 'idle') loadPage(endCursor);
  }

  const eventSections = feed.map(({ events }, index) => {
    const gapCursor = getCursor(feed[index - 1]);
    return {
      key: gapCursor?.id ?? 'newest',
      header:
        gapCursor && renderPageLoader(gapCursor, 'More events in between'),
      items: events,
    };
  });

  const footer = (
    <>
      {endCursor && renderPageLoader(endCursor, 'Older events')}
      {!endCursor && feed.length > 0 && (
        <Text variant="caption" color="muted" className="px-4 pb-4 text-center">
          No more events in {filters.rangeLabel}. Cloudflare keeps only a sample
          when traffic is heavy.
        </Text>
      )}
    </>
  );

  return (
    <>
      <OfflineBanner
        updatedAt={feedQuery.dataUpdatedAt || insightsUpdatedAt}
        className="mx-4 mt-3"
      />
      <CardList
        maintainsPosition
        sections={[ANCHOR_SECTION, ...eventSections]}
        getItemKey={event => event.id}
        renderItem={event => (
          <EventRow
            zoneId={zone.id}
            event={event}
            relativeTime={formatRelativeTime(event.occurredAt, now)}
          />
        )}
        header={
          <View className="gap-3">
            {/* Without the report, the search field and its results stay clear of the keyboard. */}
            {!filters.isSearching && <AttackSurfaceSection zone={zone} />}
            <EventFeedHeader
              zone={zone}
              filters={filters}
              feedQuery={feedQuery}
            />
          </View>
        }
        footer={footer}
        scrollResetKey={String(filters.isSearching)}
        onRefresh={refreshScreen}
        onEndReached={loadOlderEvents}
      />
    </>
  );
}
