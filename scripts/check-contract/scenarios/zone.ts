import assert from 'node:assert/strict';
import {
  createBlockRule,
  deleteBlockRule,
  listBlockRules,
} from '@/cloudflare/accessRules';
import { listAuditEntries } from '@/cloudflare/auditLogs';
import { listCertificates } from '@/cloudflare/certificates';
import { getDnssec } from '@/cloudflare/dnssec';
import {
  getAccountSeverities,
  listZoneInsights,
  setInsightDismissed,
} from '@/cloudflare/insights';
import { purgeEntries, purgeEverything } from '@/cloudflare/purge';
import {
  getZone,
  listZones,
  requestActivationCheck,
  setZonePaused,
} from '@/cloudflare/zones';
import {
  DEVELOPMENT_MODE_SETTING,
  getSslMode,
  getZoneSetting,
  SECURITY_LEVEL_SETTING,
  SSL_MODE_SETTING,
  UNDER_ATTACK_LEVEL,
  updateZoneSetting,
} from '@/cloudflare/zoneSettings';
import type { ScenarioContext } from './context';

const BLOCKED_ADDRESSES = ['192.0.2.1', '2001:db8::1', '198.51.100.0/24'];

const PURGED_ENTRIES = [
  ['files', 'https://northwind.example/app.css'],
  ['hosts', 'www.northwind.example'],
  ['tags', 'blog'],
  ['prefixes', 'northwind.example/assets'],
] as const;

async function readZones({
  client,
  accountId,
}: ScenarioContext): Promise<void> {
  const zones = await listZones(client);
  await getAccountSeverities(client, accountId, zones);
  for (const { id } of zones) {
    await listCertificates(client, id);
    await getDnssec(client, id);
  }
}

async function changeZoneStatus({
  client,
  zoneId,
  getZoneId,
}: ScenarioContext): Promise<void> {
  await getZone(client, zoneId);
  await setZonePaused(client, zoneId, true);
  await requestActivationCheck(client, getZoneId('harbor.example'));
}

async function changeSettings({
  client,
  zoneId,
}: ScenarioContext): Promise<void> {
  await getSslMode(client, zoneId);
  await getZoneSetting(client, zoneId, SECURITY_LEVEL_SETTING);
  await getZoneSetting(client, zoneId, DEVELOPMENT_MODE_SETTING);
  await updateZoneSetting(client, zoneId, SSL_MODE_SETTING, 'full');
  await updateZoneSetting(
    client,
    zoneId,
    SECURITY_LEVEL_SETTING,
    UNDER_ATTACK_LEVEL,
  );
  await updateZoneSetting(client, zoneId, DEVELOPMENT_MODE_SETTING, 'on');
}

async function purgeCache({ client, zoneId }: ScenarioContext): Promise<void> {
  await purgeEverything(client, zoneId);
  for (const [kind, entry] of PURGED_ENTRIES) {
    const request = { kind, entries: [entry] };
    const { lastError } = await purgeEntries(client, zoneId, request);
    assert.ifError(lastError);
  }
}

async function dismissInsight({
  client,
  zoneId,
}: ScenarioContext): Promise<void> {
  const [insight] = await listZoneInsights(client, zoneId);
  assert(insight, 'The zone needs an open insight');
  await setInsightDismissed(client, zoneId, insight.id, true);
}

async function changeBlockRules({
  client,
  zoneId,
}: ScenarioContext): Promise<void> {
  await listBlockRules(client, zoneId);
  for (const address of BLOCKED_ADDRESSES) {
    const input = { address, notes: '' };
    const { rule } = await createBlockRule(client, zoneId, input);
    // Each repeated write gets an error response, which its function handles.
    await createBlockRule(client, zoneId, input);
    await deleteBlockRule(client, zoneId, rule.id);
    await deleteBlockRule(client, zoneId, rule.id);
  }
}

async function readAuditLog({
  client,
  accountId,
  zoneId,
}: ScenarioContext): Promise<void> {
  const zone = { id: zoneId, accountId };
  const { nextQuery } = await listAuditEntries(client, zone);
  assert(nextQuery, 'The audit log needs a second page');
  await listAuditEntries(client, zone, nextQuery);
}

export const ZONE_SCENARIOS = [
  readZones,
  changeZoneStatus,
  changeSettings,
  purgeCache,
  dismissInsight,
  changeBlockRules,
  readAuditLog,
];
