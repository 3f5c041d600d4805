import { z } from 'zod';
import { normalizeIpv6Address } from '@/dns/addresses';
import { INTERVAL_MS } from '@/lib/timeBuckets';
import type { CloudflareClient } from './client';
import { hasErrorKind } from './errors';
import type { EventSearch } from './eventSearch';
import { formatTimeScalar } from './zoneAnalytics';

export const EVENT_PAGE_SIZE = 100;

export const FILTER_ACTIONS = [
  'block',
  'challenge',
  'managed_challenge',
  'js_challenge',
  'log',
  'skip',
] as const;

export type FilterAction = (typeof FILTER_ACTIONS)[number];

export type EventFilter = EventSearch & {
  action?: FilterAction;
  /** The length of the time range, which ends now. */
  rangeHours: number;
};

/** A text field is empty when Cloudflare omits it. */
export type WafEvent = {
  /** One request can match several rules, so `rayId` alone is not unique. */
  id: string;
  rayId: string;
  occurredAt: string;
  /** A `FilterAction`, or any other action as Cloudflare spells it. */
  action: string;
  source: string;
  ruleId: string;
  ruleDescription: string;
  clientIp: string;
  country: string;
  asn: string;
  asnDescription: string;
  method: string;
  host: string;
  path: string;
  queryString: string;
  userAgent: string;
};

/** Consecutive events, newest first. */
export type EventSegment = { events: WafEvent[]; hasOlderEvents: boolean };

const BASIC_FIELDS =
  'datetime rayName action source ruleId clientIP clientCountryName clientRequestHTTPHost clientRequestHTTPMethodName clientRequestPath userAgent';
// Cloudflare may refuse an added field as outside the zone's plan or as unknown, which fails the whole query.
const ALL_FIELDS = `${BASIC_FIELDS} matchIndex description clientAsn clientASNDescription clientRequestQuery`;

function buildQuery(fields: string): string {
  return `
    query GetFirewallEvents($zoneId: string!, $filter: ZoneFirewallEventsAdaptiveFilter_InputObject!) {
      viewer { zones(filter: { zoneTag: $zoneId }) {
        firewallEventsAdaptive(limit: ${EVENT_PAGE_SIZE}, orderBy: [datetime_DESC, rayName_DESC], filter: $filter) { ${fields} }
      } }
    }`;
}

/** Cloudflare writes an action with or without its underscore, as in `jschallenge`. */
function getSpellings(action: FilterAction): string[] {
  return [...new Set([action, action.replace('_', '')])];
}

function normalizeAction(action: string): string {
  const filterAction = FILTER_ACTIONS.find(candidate =>
    getSpellings(candidate).includes(action.toLowerCase()),
  );
  return filterAction ?? action;
}

const textSchema = z.string().catch('');

const eventSchema = z
  .object({
    datetime: z.string(),
    rayName: textSchema,
    matchIndex: z.number().catch(0),
    action: textSchema,
    source: textSchema,
    ruleId: textSchema,
    description: textSchema,
    clientIP: textSchema,
    clientCountryName: textSchema,
    clientAsn: textSchema,
    clientASNDescription: textSchema,
    clientRequestHTTPHost: textSchema,
    clientRequestHTTPMethodName: textSchema,
    clientRequestPath: textSchema,
    clientRequestQuery: textSchema,
    userAgent: textSchema,
  })
  .transform((row): WafEvent => ({
    id: [row.rayName, row.ruleId, row.action, row.matchIndex].join('-'),
    rayId: row.rayName,
    occurredAt: row.datetime,
    action: normalizeAction(row.action),
    source: row.source,
    ruleId: row.ruleId,
    ruleDescription: row.description,
    clientIp: normalizeIpv6Address(row.clientIP),
    country: row.clientCountryName,
    asn: row.clientAsn,
    asnDescription: row.clientASNDescription,
    method: row.clientRequestHTTPMethodName,
    host: row.clientRequestHTTPHost,
    path: row.clientRequestPath,
    queryString: row.clientRequestQuery,
    userAgent: row.userAgent,
  }));

const responseSchema = z
  .object({
    viewer: z.object({
      zones: z.tuple([
        z.object({ firewallEventsAdaptive: z.array(eventSchema) }),
      ]),
    }),
  })
  .transform(({ viewer }) => viewer.zones[0].firewallEventsAdaptive);

function buildDatasetFilter(
  { rangeHours, action, clientIp, rayId }: EventFilter,
  cursor: WafEvent | undefined,
): object {
  const now = Date.now();
  return {
    datetime_geq: formatTimeScalar(now - rangeHours * INTERVAL_MS.hour),
    datetime_leq: cursor?.occurredAt ?? formatTimeScalar(now),
    action_in: action && getSpellings(action),
    clientIP: clientIp,
    rayName: rayId,
    // `datetime` counts whole seconds, and one second of an attack can fill several pages.
    OR: cursor && [
      { datetime_lt: cursor.occurredAt },
      { rayName_leq: cursor.rayId },
    ],
  };
}

/**
 * Fetches the newest page of events, or the page that starts at `cursor`. That page repeats the
 * cursor's request, because the previous page may have ended between two of its events.
 */
export async function listFirewallEvents(
  client: CloudflareClient,
  zoneId: string,
  filter: EventFilter,
  { cursor, signal }: { cursor?: WafEvent; signal?: AbortSignal } = {},
): Promise<EventSegment> {
  const queryEvents = (fields: string): Promise<WafEvent[]> =>
    client.queryGraphql({
      query: buildQuery(fields),
      variables: { zoneId, filter: buildDatasetFilter(filter, cursor) },
      permission: 'analytics',
      schema: responseSchema,
      signal,
    });

  const events = await queryEvents(ALL_FIELDS).catch((error: unknown) => {
    if (hasErrorKind(error, 'plan_restricted', 'validation'))
      return queryEvents(BASIC_FIELDS);
    throw error;
  });
  return { events, hasOlderEvents: events.length === EVENT_PAGE_SIZE };
}
