import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { listFirewallEvents } from '@/cloudflare/firewallEvents';
import { getTiming } from '@/cloudflare/performance';
import { getIncident } from '@/cloudflare/serverErrors';
import { STORAGE_KINDS } from '@/cloudflare/storage';
import { listStorageUsage } from '@/cloudflare/storageUsage';
import { getRangeStart, getTraffic } from '@/cloudflare/traffic';
import { fetchTrafficSnapshots } from '@/cloudflare/trafficSnapshots';
import { getWorkerMetrics } from '@/cloudflare/workerMetrics';
import { formatTimeScalar } from '@/cloudflare/zoneAnalytics';
import type { ScenarioContext } from './context';

const WIDGET_CLIENT_FILE = 'targets/widget/TrafficClient.swift';
const SWIFT_QUERY = /let query = """([^]+?)"""/;
const SWIFT_VARIABLES = /let variables = \[([^\]]+)\]/;
const SWIFT_DICTIONARY_KEY = /\w+(?=":)/g;

async function queryTraffic({
  client,
  zoneId,
  getZoneId,
}: ScenarioContext): Promise<void> {
  const now = Date.now();
  await getIncident(client, zoneId, now);
  await fetchTrafficSnapshots(client, [zoneId, getZoneId('kiln.example')], now);
  for (const range of ['24h', '7d', '30d'] as const) {
    await getTraffic(client, zoneId, range, now);
    for (const field of [
      'originResponseDurationMs',
      'edgeTimeToFirstByteMs',
    ] as const) {
      await getTiming(client, zoneId, { field, range, now });
    }
  }
}

async function queryFirewallEvents({
  client,
  zoneId,
  getZoneId,
}: ScenarioContext): Promise<void> {
  const filter = { rangeHours: 24 };
  const { events } = await listFirewallEvents(client, zoneId, filter);
  const cursor = events.at(-1);
  assert(cursor, 'The zone needs a firewall event');

  await listFirewallEvents(client, zoneId, filter, { cursor });
  await listFirewallEvents(client, zoneId, {
    ...filter,
    action: 'js_challenge',
    clientIp: cursor.clientIp,
    rayId: cursor.rayId,
  });
  // A zone on the Free plan refuses some fields, which causes the reduced query.
  await listFirewallEvents(client, getZoneId('atlas-docs.example'), filter);
}

async function queryAccountUsage({
  client,
  accountId,
}: ScenarioContext): Promise<void> {
  await getWorkerMetrics(client, {
    accountId,
    kind: 'worker',
    name: 'api-gateway',
  });
  for (const kind of STORAGE_KINDS)
    await listStorageUsage(client, accountId, kind);
}

/** Sends the iOS widget's document, with the variable names of its Swift source. */
async function sendWidgetQuery({
  client,
  zoneId,
}: ScenarioContext): Promise<void> {
  const source = readFileSync(WIDGET_CLIENT_FILE, 'utf8');
  const query = SWIFT_QUERY.exec(source)?.[1];
  const variableNames =
    SWIFT_VARIABLES.exec(source)?.[1]?.match(SWIFT_DICTIONARY_KEY);
  assert(
    query && variableNames,
    `${WIDGET_CLIENT_FILE} must declare the literals "query" and "variables"`,
  );

  const now = Date.now();
  const values: Record<string, string> = {
    zoneId,
    start: formatTimeScalar(getRangeStart('24h', now)),
    end: formatTimeScalar(now),
  };
  await client.queryGraphql({
    query,
    variables: Object.fromEntries(
      variableNames.map(name => [name, values[name] ?? null]),
    ),
    permission: 'analytics',
    schema: z.unknown(),
  });
}

export const ANALYTICS_SCENARIOS = [
  queryTraffic,
  queryFirewallEvents,
  queryAccountUsage,
  sendWidgetQuery,
];
