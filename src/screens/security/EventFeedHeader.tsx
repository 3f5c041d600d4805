import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import type { EventFeed } from '@/cloudflare/eventFeed';
import type { Zone } from '@/cloudflare/zones';
import { EmptyState, NoMatches } from '@/components/EmptyState';
import { FirewallIllustration } from '@/components/illustrations/FirewallIllustration';
import { Notice } from '@/components/Notice';
import { QueryState } from '@/components/QueryState';
import { RefreshButton } from '@/components/RefreshButton';
import { Section } from '@/components/Section';
import { SkeletonRows } from '@/components/Skeleton';
import type { QueryStatus } from '@/query/queryStatus';
import { EventControls } from './EventControls';
import { LiveStatus } from './LiveStatus';
import type { EventFilters } from './useEventFilters';

type Props = {
  zone: Zone;
  filters: EventFilters;
  feedQuery: QueryStatus<EventFeed>;
};

function EmptyFeed({ zone, filters, feedQuery }: Props): ReactNode {
  const { filter, rangeLabel, updateInputs } = filters;
  if (filter.action || filter.clientIp || filter.rayId) {
    return (
      <NoMatches
        message={`No event in ${rangeLabel} matches. Cloudflare keeps only a sample when traffic is heavy.`}
        onClear={() => updateInputs({ action: 'all', searchText: '' })}
      />
    );
  }
  return (
    <EmptyState
      illustration={<FirewallIllustration />}
      title="No firewall events"
      message={
        zone.status === 'active'
          ? `No request matched a firewall rule in ${rangeLabel}.`
          : 'The firewall sees no traffic until this domain is active on Cloudflare.'
      }
    >
      <RefreshButton onRefresh={feedQuery.refetch} />
    </EmptyState>
  );
}

/** The section title and filters above the event rows, and the state that stands in for the rows. */
export function EventFeedHeader({
  zone,
  filters,
  feedQuery,
}: Props): ReactNode {
  return (
    <Section
      title="Firewall events"
      trailing={
        <LiveStatus
          updatedAt={feedQuery.dataUpdatedAt}
          hasFailed={feedQuery.error !== null}
        />
      }
    >
      <EventControls zoneId={zone.id} filters={filters} />
      {filters.isSearchValid ? (
        <QueryState
          query={feedQuery}
          skeleton={<SkeletonRows rowCount={9} hasTile={false} />}
        >
          {feed =>
            feed.length === 0 && (
              <EmptyFeed zone={zone} filters={filters} feedQuery={feedQuery} />
            )
          }
        </QueryState>
      ) : (
        <Notice
          icon={Search}
          title="Enter a whole IP address or Ray ID"
          message="A Ray ID is the 16-character code at the foot of Cloudflare’s block page."
        />
      )}
    </Section>
  );
}
