import { createDependentFinder, describeCacheTime } from '@/dns/dependents';
import { buildRecordValue } from '@/dns/recordValues';
import type { DnsRecord, RecordChange } from '@/dns/types';
import { buildDnsRecord } from '../support/factories';

const HOST = buildDnsRecord({ name: 'mail.example.com' });

function buildUpdate(
  before: DnsRecord,
  overrides: Partial<DnsRecord>,
): RecordChange {
  return { kind: 'update', before, after: { ...before, ...overrides } };
}

function findInOtherZone(record: DnsRecord, change: RecordChange) {
  return createDependentFinder([
    { records: [HOST] },
    { records: undefined },
    { records: [record] },
  ])(change);
}

it.each([
  ['CNAME', ['Mail.example.com.']],
  ['MX', [10, 'mail.example.com']],
  ['SRV', [0, 0, 993, 'mail.example.com']],
  ['TXT', ['v=spf1 a:mail.example.com mx:mail.example.com -all']],
])(
  'finds a %s record of another zone that points to a deleted name',
  (type, values) => {
    const record = buildDnsRecord(buildRecordValue(type, values));

    expect(findInOtherZone(record, { kind: 'delete', before: HOST })).toEqual([
      record,
    ]);
  },
);

it.each([
  [{ name: 'smtp.example.com' }, 1],
  [{ content: '192.0.2.1' }, 1],
  [{ comment: 'Relay', ttl: 300 }, 0],
])(
  'reports the dependents of the edit %j only if it changes the answer',
  (overrides, expectedCount) => {
    const alias = buildDnsRecord({ type: 'CNAME', content: HOST.name });

    expect(findInOtherZone(alias, buildUpdate(HOST, overrides))).toHaveLength(
      expectedCount,
    );
  },
);

it.each([
  [3600, 'up to 1 h'],
  [1, 'up to 5 min'],
])('derives the cache time from the old TTL of %i', (ttl, expectedText) => {
  const change = buildUpdate(
    { ...HOST, ttl },
    { content: '192.0.2.1', ttl: 60 },
  );

  expect(describeCacheTime([change])).toContain(expectedText);
});

it('states no cache time when only the origin of a proxied record changes', () => {
  const change = buildUpdate(
    { ...HOST, proxied: true },
    { content: '192.0.2.1' },
  );

  expect(describeCacheTime([change])).toBeUndefined();
});
