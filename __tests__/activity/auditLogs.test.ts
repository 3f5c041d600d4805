import { listAuditEntries } from '@/cloudflare/auditLogs';
import { SSL_MODE_SETTING, updateZoneSetting } from '@/cloudflare/zoneSettings';
import {
  describeAction,
  describeActor,
  describeSubject,
} from '@/modals/activity/auditLabels';
import { createTestClient, getFakeZone } from '../support/fakeCloudflare';

function getZoneReference() {
  const { id, account } = getFakeZone('northwind.example');
  return { id, accountId: account.id };
}

async function parseEntry(wireEntry: object) {
  const client = createTestClient('agency', {
    httpAdapter: async config => ({
      config,
      status: 200,
      statusText: 'OK',
      headers: {},
      data: { success: true, result: [wireEntry] },
    }),
  });
  const [entry] = (await listAuditEntries(client, getZoneReference())).entries;
  if (!entry) throw new Error('listAuditEntries dropped wireEntry');
  return entry;
}

it('returns every entry once across two pages', async () => {
  const client = createTestClient();

  const firstPage = await listAuditEntries(client, getZoneReference());
  const lastPage = await listAuditEntries(
    client,
    getZoneReference(),
    firstPage.nextQuery,
  );

  const ids = [...firstPage.entries, ...lastPage.entries].map(({ id }) => id);
  expect(new Set(ids).size).toBe(130);
  expect(lastPage.nextQuery).toBeUndefined();
});

it('lists the latest write first, with its actor', async () => {
  const client = createTestClient();
  await updateZoneSetting(
    client,
    getZoneReference().id,
    SSL_MODE_SETTING,
    'full',
  );

  const { entries } = await listAuditEntries(client, getZoneReference());

  expect(entries[0]).toMatchObject({
    actorEmail: 'ops@northwind.example',
    subject: { kind: 'setting', id: 'ssl', value: 'full' },
  });
});

it('keeps an entry whose optional fields are null or missing', async () => {
  const entry = await parseEntry({ action: null, resource: null });

  expect(entry).toMatchObject({ description: '', subject: undefined });
});

it('drops a logged response of an unknown shape', async () => {
  const entry = await parseEntry({
    resource: { response: { id: 'api_key', value: 'sensitive' } },
  });

  expect(JSON.stringify(entry)).not.toContain('sensitive');
});

it.each([
  [
    { type: 'user', email: 'ops@example.com', token_name: 'CI' },
    'ops@example.com',
  ],
  [{ type: 'account', token_name: 'CI' }, 'CI'],
  [{ type: 'system' }, 'Cloudflare'],
  [{ type: 'a_future_type' }, 'Unknown'],
])('describes the actor %j as %s', async (actor, expected) => {
  expect(describeActor(await parseEntry({ actor }))).toBe(expected);
});

it.each([
  ['Create IP Access Rule', 'Create IP access rule'],
  ['Update Worker Route', 'Update Worker route'],
  ['Change WebSockets setting', 'Change WebSockets setting'],
  [null, 'Change'],
])('titles the action %j as "%s"', async (description, expected) => {
  const entry = await parseEntry({ action: { description } });

  expect(describeAction(entry)).toBe(expected);
});

const RECORD = { type: 'A', name: 'www.example.com', ttl: 1 };

it.each([
  ['A record “www”', RECORD],
  ['A record “www” and 2 more', { deletes: [RECORD], posts: [RECORD, RECORD] }],
  [
    'Security level: Under attack',
    { id: 'security_level', value: 'under_attack', editable: true },
  ],
  ['SSL mode: Full (strict)', { id: 'ssl', value: 'strict', editable: true }],
  ['Status: Paused', { paused: true, name_servers: [] }],
])('describes a logged response as %s', async (expected, response) => {
  const { subject } = await parseEntry({ resource: { response } });

  expect(subject && describeSubject(subject, 'example.com')).toBe(expected);
});
