import { undoOperation } from '@/dns-changes/undoOperation';
import { buildRecordValue } from '@/dns/recordValues';
import { openZone } from '../support/dnsChanges';
import { buildDnsRecord } from '../support/factories';
import {
  getFakeRecord,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';

const APEX = 'northwind.example';
const VPN = 'vpn.northwind.example';

function getBatchBodies() {
  return getRequests('/batch').map(request => request.body);
}

describe('the request', () => {
  it('patches only the changed field', async () => {
    const { getRecord, applyChanges } = await openZone();
    const before = getRecord('A', APEX);

    await applyChanges({
      kind: 'update',
      before,
      after: { ...before, content: '192.0.2.1' },
    });

    expect(getBatchBodies()).toEqual([
      {
        deletes: [],
        patches: [{ id: before.id, type: 'A', content: '192.0.2.1' }],
        posts: [],
      },
    ]);
  });

  it('changes a type with a delete and a post in one batch', async () => {
    const { getRecord, applyChanges } = await openZone();
    const before = getRecord('CNAME', 'www.northwind.example');

    await applyChanges({
      kind: 'update',
      before,
      after: { ...before, type: 'A', content: '192.0.2.1' },
    });

    expect(getBatchBodies()).toMatchObject([
      { deletes: [{ id: before.id }], posts: [{ type: 'A' }] },
    ]);
  });

  it('omits proxied when a proxied A record becomes a TXT record', async () => {
    const { getRecord, applyChanges } = await openZone();
    const before = getRecord('A', 'api.northwind.example');

    await applyChanges({
      kind: 'update',
      before,
      after: { ...before, type: 'TXT', proxied: false },
    });

    expect(getBatchBodies()).toMatchObject([
      { posts: [expect.not.objectContaining({ proxied: expect.anything() })] },
    ]);
  });

  it.each([
    ['TXT', ['v=spf1 -all'], { content: '"v=spf1 -all"' }],
    ['MX', [0, '.'], { priority: 0, content: '.' }],
    [
      'SRV',
      [0, 5, 5060, 'sip.example.net'],
      {
        data: { priority: 0, weight: 5, port: 5060, target: 'sip.example.net' },
      },
    ],
    [
      'CAA',
      [128, 'issue', 'ca.example'],
      { data: { flags: 128, tag: 'issue', value: 'ca.example' } },
    ],
  ])(
    'posts a %s record with values %j',
    async (type, values, expectedFields) => {
      const { applyChanges } = await openZone();
      const name = '_new._tcp.northwind.example';

      await applyChanges({
        kind: 'create',
        after: buildDnsRecord({ name, ...buildRecordValue(type, values) }),
      });

      expect(getBatchBodies()).toMatchObject([
        { posts: [{ name, ...expectedFields }] },
      ]);
    },
  );

  it('is not sent for an unchanged DKIM key of two strings', async () => {
    const { getRecord, applyChanges } = await openZone();
    const before = getRecord('TXT', 's1._domainkey.northwind.example');

    await applyChanges({ kind: 'update', before, after: before });

    expect(before.content).toHaveLength(420);
    expect(getBatchBodies()).toEqual([]);
  });

  it('is split at the Free plan’s limit of 200 operations', async () => {
    const { applyChanges } = await openZone('umber.example');
    const records = Array.from({ length: 201 }, (_, index) =>
      buildDnsRecord({ name: `host-${index}.umber.example` }),
    );

    const { outcome } = await applyChanges(
      ...records.map(after => ({ kind: 'create' as const, after })),
    );

    expect(outcome).toMatchObject({ status: 'applied', appliedCount: 201 });
    expect(getBatchBodies()).toHaveLength(2);
  });
});

it('keeps the comment, tags and proxy when only the address changes', async () => {
  const { getRecord, applyChanges } = await openZone();
  const before = getRecord('A', APEX);

  await applyChanges({
    kind: 'update',
    before,
    after: { ...before, content: '192.0.2.1' },
  });

  expect(getFakeRecord(APEX, 'A', APEX)).toMatchObject({
    content: '192.0.2.1',
    comment: 'Web server',
    tags: ['env:production'],
    proxied: true,
  });
});

describe('a record that changed elsewhere', () => {
  it('is a conflict when the same field changed', async () => {
    const { getRecord, applyChanges } = await openZone();
    const before = getRecord('A', VPN);
    getFakeRecord(APEX, 'A', VPN).content = '192.0.2.99';

    const { outcome } = await applyChanges({
      kind: 'update',
      before,
      after: { ...before, content: '192.0.2.1' },
    });

    expect(outcome).toMatchObject({
      status: 'conflict',
      conflicts: [{ current: { content: '192.0.2.99' } }],
    });
    expect(getBatchBodies()).toEqual([]);
  });

  it('keeps both edits when another field changed', async () => {
    const { getRecord, applyChanges } = await openZone();
    const before = getRecord('A', VPN);
    getFakeRecord(APEX, 'A', VPN).comment = 'Edited elsewhere';

    await applyChanges({
      kind: 'update',
      before,
      after: { ...before, content: '192.0.2.1' },
    });

    expect(getFakeRecord(APEX, 'A', VPN)).toMatchObject({
      content: '192.0.2.1',
      comment: 'Edited elsewhere',
    });
  });

  it('is not deleted after it was renamed', async () => {
    const { getRecord, applyChanges } = await openZone();
    getFakeRecord(APEX, 'A', VPN).name = 'renamed.northwind.example';

    const { outcome } = await applyChanges({
      kind: 'delete',
      before: getRecord('A', VPN),
    });

    expect(outcome?.status).toBe('conflict');
  });

  it('counts as deleted when it is already gone', async () => {
    const { getRecord, applyChanges } = await openZone();
    getFakeZone(APEX).records = [];

    const { outcome } = await applyChanges({
      kind: 'delete',
      before: getRecord('A', VPN),
    });

    expect(outcome).toMatchObject({ status: 'applied', appliedCount: 0 });
  });
});

describe('undo', () => {
  it.each([
    ['A', APEX],
    ['CAA', APEX],
    ['LOC', 'office.northwind.example'],
  ])('restores a deleted %s record with all its fields', async (type, name) => {
    const { runtime, getRecord, applyChanges } = await openZone();
    const { content, data, comment, tags, proxied } = getFakeRecord(
      APEX,
      type,
      name,
    );
    const { operation } = await applyChanges({
      kind: 'delete',
      before: getRecord(type, name),
    });

    await undoOperation(runtime, operation);

    expect(getFakeRecord(APEX, type, name)).toEqual(
      expect.objectContaining({
        content,
        comment,
        tags,
        proxied,
        ...(data && { data }),
      }),
    );
  });

  it('stops when the created record was edited since', async () => {
    const { runtime, applyChanges } = await openZone();
    const { operation } = await applyChanges({
      kind: 'create',
      after: buildDnsRecord({ name: 'new.northwind.example' }),
    });
    getFakeRecord(APEX, 'A', 'new.northwind.example').content = '192.0.2.99';

    const { outcomes } = await undoOperation(runtime, operation);

    expect(outcomes).toMatchObject([{ status: 'conflict' }]);
  });
});
