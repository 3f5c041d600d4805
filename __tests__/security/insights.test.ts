import { getAccountSeverities, listZoneInsights } from '@/cloudflare/insights';
import { listZones } from '@/cloudflare/zones';
import {
  getZoneInsights,
  type FakeInsight,
} from '@dev/fake-cloudflare/fixtures/insights';
import { buildZones } from '@dev/fake-cloudflare/fixtures/zones';
import type { TestLoginName } from '@dev/testLogins';
import {
  addFault,
  cloudflare,
  createTestClient,
  getFakeZone,
} from '../support/fakeCloudflare';

const ZONE_NAME = 'quarry.example';

function addInsights(...insights: FakeInsight[]) {
  getZoneInsights(getFakeZone(ZONE_NAME)).push(...insights);
}

function addNumberedInsights(insightCount: number) {
  for (let index = 0; index < insightCount; index += 1)
    addInsights({ id: `insight-${index}` });
}

function listInsights() {
  return listZoneInsights(createTestClient(), getFakeZone(ZONE_NAME).id);
}

async function getSeverities(login: TestLoginName = 'agency') {
  const client = createTestClient(login);
  const accountId = getFakeZone(ZONE_NAME).account.id;
  return getAccountSeverities(client, accountId, await listZones(client));
}

describe('listZoneInsights', () => {
  it.each([
    ['Critical', 'critical'],
    ['Moderate', 'medium'],
    ['low', 'low'],
    ['High', 'high'],
    ['Advisory', 'info'],
  ])('parses the severity %s as %s', async (severity, expected) => {
    addInsights({ severity });

    expect(await listInsights()).toMatchObject([{ severity: expected }]);
  });

  it('lists the highest severity first', async () => {
    addInsights(
      { id: 'a', severity: 'Low' },
      { id: 'b', severity: 'Critical' },
    );

    expect(await listInsights()).toMatchObject([{ id: 'b' }, { id: 'a' }]);
  });

  it.each([{ dismissed: true }, { status: 'resolved' }])(
    'leaves out an insight with %j',
    async fields => {
      addInsights(fields);

      expect(await listInsights()).toEqual([]);
    },
  );

  it('lists an insight without any field as not dismissible', async () => {
    addInsights({});

    expect(await listInsights()).toMatchObject([{ isDismissible: false }]);
  });

  it.each([
    ['/abc/dns', 'https://dash.cloudflare.com/abc/dns'],
    ['https://docs.example/hsts', 'https://docs.example/hsts'],
    ['zonelight://zones', ''],
  ])('parses the link %s as %j', async (link, resolveUrl) => {
    addInsights({ resolve_link: link });

    expect(await listInsights()).toMatchObject([{ resolveUrl }]);
  });

  it('drops a resolve_text that is a translation key', async () => {
    addInsights({ resolve_text: 'insights.hsts.resolve' });

    expect(await listInsights()).toMatchObject([{ resolveText: '' }]);
  });

  it('lists more than one page', async () => {
    addNumberedInsights(1001);

    expect(await listInsights()).toHaveLength(1001);
  });

  it('fails when a later page fails', async () => {
    addNumberedInsights(1001);
    addFault({ kind: 'server_error', skipCount: 1 });

    await expect(listInsights()).rejects.toMatchObject({ kind: 'server' });
  });
});

describe('getAccountSeverities', () => {
  it('returns the highest severity of each zone that has insights', async () => {
    expect(await getSeverities()).toEqual({
      [getFakeZone('northwind.example').id]: 'critical',
      [getFakeZone('bluefern.example').id]: 'critical',
      [getFakeZone('kiln.example').id]: 'medium',
      [getFakeZone('oldshop.example').id]: 'low',
    });
  });

  it('assigns an insight without zone_tag to the zone with the longest matching name', async () => {
    const { id: parentId, account } = getFakeZone(ZONE_NAME);
    cloudflare.state.zones.push(
      ...buildZones(account, [{ name: 'eu.quarry.example' }]),
    );
    addInsights({ severity: 'Low', subject: 'WWW.eu.quarry.example' });

    const severities = await getSeverities();

    expect(severities?.[getFakeZone('eu.quarry.example').id]).toBe('low');
    expect(severities?.[parentId]).toBeUndefined();
  });

  it('returns null when the token lacks the account permission', async () => {
    expect(await getSeverities('dnsOnly')).toBeNull();
  });

  it('fails on a server error', async () => {
    addFault({ kind: 'server_error', path: '/insights' });

    await expect(getSeverities()).rejects.toMatchObject({ kind: 'server' });
  });
});
