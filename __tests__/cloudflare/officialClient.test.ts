import Cloudflare from 'cloudflare';
import { TEST_LOGINS } from '@dev/testLogins';
import {
  cloudflare,
  getFakeRecord,
  getFakeZone,
} from '../support/fakeCloudflare';

const ZONE_NAME = 'site-002.example';

function createOfficialClient() {
  return new Cloudflare({
    baseURL: cloudflare.apiUrl,
    apiToken: TEST_LOGINS.large.secret,
  });
}

describe('Cloudflare’s own client against the fake', () => {
  it('verifies a token', async () => {
    expect(await createOfficialClient().user.tokens.verify()).toMatchObject({
      status: 'active',
    });
  });

  it('pages through zones', async () => {
    const names = new Set();

    for await (const zone of createOfficialClient().zones.list({
      per_page: 50,
    }))
      names.add(zone.name);

    expect(names.size).toBe(500);
  });

  it('creates a record', async () => {
    const name = `new.${ZONE_NAME}`;

    await createOfficialClient().dns.records.create({
      zone_id: getFakeZone(ZONE_NAME).id,
      type: 'A',
      name,
      content: '192.0.2.1',
      ttl: 1,
    });

    expect(getFakeRecord(ZONE_NAME, 'A', name).content).toBe('192.0.2.1');
  });

  it('edits a record', async () => {
    const { id } = getFakeRecord(ZONE_NAME, 'A', ZONE_NAME);

    const record = await createOfficialClient().dns.records.edit(id, {
      zone_id: getFakeZone(ZONE_NAME).id,
      type: 'A',
      name: ZONE_NAME,
      content: '192.0.2.2',
      ttl: 1,
    });

    expect(record).toMatchObject({ id, content: '192.0.2.2', proxied: true });
  });

  it('deletes a record', async () => {
    const zone = getFakeZone(ZONE_NAME);
    const { id } = getFakeRecord(ZONE_NAME, 'A', ZONE_NAME);

    await createOfficialClient().dns.records.delete(id, { zone_id: zone.id });

    expect(zone.records.map(record => record.id)).not.toContain(id);
  });
});
