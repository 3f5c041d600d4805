import { z } from 'zod';
import { groupBy } from '@/lib/collections';
import { toAsciiName } from '@/lib/domainNames';
import type { CloudflareClient, RestRequest } from './client';
import { DASHBOARD_URL } from './dashboardUrls';
import { encodePath } from './encodePath';
import { hasErrorKind } from './errors';
import { collectPages } from './pagination';
import {
  compareSeverities,
  getHighestSeverity,
  parseSeverity,
  type Severity,
} from './severity';
import type { Zone } from './zones';

const INSIGHT_PAGE_SIZE = 1000;

/** A text field is empty when Cloudflare omits it. */
export type SecurityInsight = {
  id: string;
  zoneId: string;
  severity: Severity;
  /** Usually a hostname. */
  subject: string;
  issueClass: string;
  issueType: string;
  detectedAt: string;
  resolveText: string;
  /** An absolute https URL. */
  resolveUrl: string;
  isOpen: boolean;
  isDismissible: boolean;
};

/** The highest open severity by zone id. A zone without open insights has none. */
export type ZoneSeverities = Partial<Record<string, Severity>>;

function toHttpsUrl(link: string): string {
  if (link.startsWith('/')) return DASHBOARD_URL + link;
  return link.startsWith('https://') ? link : '';
}

const textSchema = z.string().catch('');

const insightSchema = z
  .object({
    id: textSchema,
    issue_class: textSchema,
    issue_type: textSchema,
    severity: textSchema,
    subject: textSchema,
    since: textSchema,
    status: textSchema,
    dismissed: z.boolean().nullish(),
    resolve_text: textSchema,
    resolve_link: textSchema,
    payload: z.object({ zone_tag: textSchema }).nullish(),
  })
  .transform((issue): SecurityInsight => ({
    id: issue.id || `${issue.issue_class}:${issue.subject}`,
    zoneId: issue.payload?.zone_tag ?? '',
    severity: parseSeverity(issue.severity),
    subject: issue.subject,
    issueClass: issue.issue_class,
    issueType: issue.issue_type,
    detectedAt: issue.since,
    // A value without a space is one of the dashboard's translation keys.
    resolveText: issue.resolve_text.includes(' ') ? issue.resolve_text : '',
    resolveUrl: toHttpsUrl(issue.resolve_link),
    isOpen: !issue.dismissed && issue.status !== 'resolved',
    isDismissible: issue.id !== '',
  }));

const insightPageSchema = z.object({
  count: z.number().nullish(),
  issues: z.array(insightSchema).nullish(),
});

async function listOpenInsights(
  client: CloudflareClient,
  request: Omit<RestRequest<unknown>, 'schema'>,
): Promise<SecurityInsight[]> {
  const insights = await collectPages(async page => {
    const { result } = await client.sendRequest({
      ...request,
      query: { dismissed: false, page, per_page: INSIGHT_PAGE_SIZE },
      schema: insightPageSchema,
    });
    const { count, issues } = result;
    return {
      result: issues ?? [],
      resultInfo: {
        total_count: count,
        total_pages: count ? Math.ceil(count / INSIGHT_PAGE_SIZE) : undefined,
      },
    };
  }, INSIGHT_PAGE_SIZE);
  return insights.filter(insight => insight.isOpen);
}

export function sortInsights(insights: SecurityInsight[]): SecurityInsight[] {
  return [...insights].sort((left, right) =>
    compareSeverities(left.severity, right.severity),
  );
}

/** Lists a zone's open insights, highest severity first. */
export async function listZoneInsights(
  client: CloudflareClient,
  zoneId: string,
  signal?: AbortSignal,
): Promise<SecurityInsight[]> {
  return sortInsights(
    await listOpenInsights(client, {
      path: encodePath`/zones/${zoneId}/security-center/insights`,
      permission: 'zoneSettings',
      signal,
    }),
  );
}

/** Returns the id of the zone whose name is the longest suffix of `subject`, unless that is an e-mail address. */
function findZoneId(
  subject: string,
  zoneIdsByName: Map<string, string>,
): string | undefined {
  if (subject.includes('@')) return undefined;
  const labels = toAsciiName(subject).split('.');
  return labels
    .map((_, index) => zoneIdsByName.get(labels.slice(index).join('.')))
    .find(zoneId => zoneId !== undefined);
}

function getZoneSeverities(
  insights: SecurityInsight[],
  zones: Zone[],
): ZoneSeverities {
  const zoneIdsByName = new Map(zones.map(zone => [zone.name, zone.id]));
  const insightsByZoneId = groupBy(
    insights,
    insight => insight.zoneId || findZoneId(insight.subject, zoneIdsByName),
  );
  const severities: ZoneSeverities = {};
  for (const [zoneId, zoneInsights] of insightsByZoneId) {
    if (zoneId) severities[zoneId] = getHighestSeverity(zoneInsights);
  }
  return severities;
}

/** Returns null when the credential may not read the account's insights. It may still read each zone's. */
export async function getAccountSeverities(
  client: CloudflareClient,
  accountId: string,
  zones: Zone[],
  signal?: AbortSignal,
): Promise<ZoneSeverities | null> {
  try {
    const insights = await listOpenInsights(client, {
      path: encodePath`/accounts/${accountId}/security-center/insights`,
      permission: 'accountInsights',
      signal,
    });
    return getZoneSeverities(
      insights,
      zones.filter(zone => zone.accountId === accountId),
    );
  } catch (error) {
    if (hasErrorKind(error, 'missing_permission')) return null;
    throw error;
  }
}

export async function setInsightDismissed(
  client: CloudflareClient,
  zoneId: string,
  insightId: string,
  isDismissed: boolean,
): Promise<void> {
  await client.sendRequest({
    method: 'PUT',
    path: encodePath`/zones/${zoneId}/security-center/insights/${insightId}/dismiss`,
    body: { dismiss: isDismissed },
    permission: 'zoneSettings',
    schema: z.unknown(),
  });
}
