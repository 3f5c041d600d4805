import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  addNewestPage,
  addOlderPage,
  type EventFeed,
} from '@/cloudflare/eventFeed';
import {
  listFirewallEvents,
  type EventFilter,
  type WafEvent,
} from '@/cloudflare/firewallEvents';
import { MEMORY_ONLY } from '@/query/queryCache';
import type { QueryStatus } from '@/query/queryStatus';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useIsPro } from './usePro';
import { useSession } from './useSession';

const REFRESH_INTERVAL_MS = 30_000;

export type PageStatus = 'idle' | 'loading' | 'failed';

type FirewallEvents = {
  feedQuery: QueryStatus<EventFeed>;
  /** Loads the page of older events that starts at `cursor`. */
  loadPage: (cursor: WafEvent) => void;
  getPageStatus: (cursor: WafEvent) => PageStatus;
};

function getFeedKeyPrefix(credentialId: string, zoneId: string): string[] {
  return [credentialId, 'firewall-events', zoneId];
}

/** With Pro, the feed refreshes while it is visible. A refresh costs one page, however many are loaded. */
export function useFirewallEvents(
  zoneId: string,
  filter: EventFilter,
): FirewallEvents {
  const { credential, client } = useSession();
  const queryClient = useQueryClient();
  const isPro = useIsPro();
  const isVisible = useIsScreenVisible();
  const queryKey = [...getFeedKeyPrefix(credential.id, zoneId), filter];

  const feedQuery = useQuery<EventFeed>({
    ...MEMORY_ONLY,
    queryKey,
    async queryFn({ signal }) {
      const page = await listFirewallEvents(client, zoneId, filter, { signal });
      return addNewestPage(queryClient.getQueryData(queryKey) ?? [], page);
    },
    // Structural sharing compares by index, so it would copy every event that a new one has shifted.
    structuralSharing: false,
    enabled: isVisible,
    refetchInterval: ({ state }) =>
      isPro && state.data !== undefined && REFRESH_INTERVAL_MS,
  });

  const { mutate, variables, isPending, isError } = useMutation({
    // A change of key resets the mutation's status.
    mutationKey: queryKey,
    async mutationFn(cursor: WafEvent) {
      const page = await listFirewallEvents(client, zoneId, filter, { cursor });
      // `queryCache.updateData` would write the visitors' addresses to storage.
      queryClient.setQueryData<EventFeed>(
        queryKey,
        feed => feed && addOlderPage(feed, cursor, page),
        { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
      );
    },
  });

  function getPageStatus(cursor: WafEvent): PageStatus {
    if (variables?.id !== cursor.id) return 'idle';
    if (isPending) return 'loading';
    return isError ? 'failed' : 'idle';
  }

  return { feedQuery, loadPage: mutate, getPageStatus };
}

/** Finds an event in the zone's loaded feeds, without any request. */
export function useLoadedEvent(
  zoneId: string,
  eventId: string,
): WafEvent | undefined {
  const { credential } = useSession();
  return useQueryClient()
    .getQueriesData<EventFeed>({
      queryKey: getFeedKeyPrefix(credential.id, zoneId),
    })
    .flatMap(([, feed]) => feed ?? [])
    .flatMap(segment => segment.events)
    .find(event => event.id === eventId);
}
