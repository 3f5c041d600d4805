import { compareStrings } from '@/lib/collections';
import type { EventSegment, WafEvent } from './firewallEvents';

/**
 * The loaded events, newest first. When more than a page of events arrives between two refreshes,
 * the new page starts another segment, and the events between the two are loaded on request.
 */
export type EventFeed = EventSegment[];

/** Sorts the newest event first, in the order of the query. */
function compareEvents(left: WafEvent, right: WafEvent): number {
  return (
    compareStrings(right.occurredAt, left.occurredAt) ||
    compareStrings(right.rayId, left.rayId)
  );
}

function mergeEvents(newer: WafEvent[], older: WafEvent[]): WafEvent[] {
  const eventsById = new Map(
    [...newer, ...older].map(event => [event.id, event]),
  );
  return [...eventsById.values()].sort(compareEvents);
}

/** Returns the event at which the page after `segment` starts, if there is such a page. */
export function getCursor(
  segment: EventSegment | undefined,
): WafEvent | undefined {
  return segment?.hasOlderEvents ? segment.events.at(-1) : undefined;
}

/** Drops empty segments, and joins those that have no gap between them. */
function joinSegments(segments: EventSegment[]): EventFeed {
  const feed: EventFeed = [];
  for (const segment of segments) {
    const [firstEvent] = segment.events;
    if (!firstEvent) continue;

    const previous = feed.at(-1);
    const cursor = getCursor(previous);
    const hasGap = cursor && compareEvents(cursor, firstEvent) < 0;
    if (!previous || hasGap) {
      feed.push(segment);
    } else {
      feed[feed.length - 1] = {
        events: mergeEvents(previous.events, segment.events),
        hasOlderEvents: previous.hasOlderEvents && segment.hasOlderEvents,
      };
    }
  }
  return feed;
}

export function addNewestPage(feed: EventFeed, page: EventSegment): EventFeed {
  return joinSegments([page, ...feed]);
}

/** Appends `page` to the segment that holds `cursor`. */
export function addOlderPage(
  feed: EventFeed,
  cursor: WafEvent,
  page: EventSegment,
): EventFeed {
  return joinSegments(
    feed.map(segment =>
      segment.events.some(event => event.id === cursor.id)
        ? { ...page, events: mergeEvents(segment.events, page.events) }
        : segment,
    ),
  );
}
