import { sendDnsBatch } from '@/cloudflare/dnsBatch';
import type { RecordChange } from '@/dns/types';
import { buildDnsRecord } from '../support/factories';
import {
  createTestClient,
  getFakeRecord,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';

const ZONE_NAME = 'northwind.example';

async function sendChange(change: RecordChange) {
  await sendDnsBatch(createTestClient(), getFakeZone(ZONE_NAME).id, [change]);
}

it('patches a removed setting to false', async () => {
  const { id, type, name } = getFakeRecord(
    ZONE_NAME,
    'CNAME',
    `remote.${ZONE_NAME}`,
  );
  const before = buildDnsRecord({
    id,
    type,
    name,
    settings: { flatten_cname: true },
  });

  await sendChange({
    kind: 'update',
    before,
    after: { ...before, settings: {} },
  });

  expect(getRequests('/batch')).toMatchObject([
    { body: { patches: [{ settings: { flatten_cname: false } }] } },
  ]);
});

it('creates a record with only its enabled settings', async () => {
  const after = buildDnsRecord({
    name: `new.${ZONE_NAME}`,
    settings: { ipv4_only: true, flatten_cname: false },
  });

  await sendChange({ kind: 'create', after });

  expect(getRequests('/batch')[0]).toHaveProperty('body.posts.0.settings', {
    ipv4_only: true,
  });
});
