import { planBulkAction, type BulkAction } from '@/dns/bulkChanges';
import type { DnsRecord } from '@/dns/types';
import { buildDnsRecord } from '../support/factories';

const ZONE = {
  credentialId: 'agency',
  id: 'zone-1',
  name: 'example.com',
  isFreePlan: true,
};

it('sets the TTL to Auto when it turns the proxy on', () => {
  const { changes } = planBulkAction(ZONE, [buildDnsRecord({ ttl: 300 })], {
    kind: 'proxy',
    proxied: true,
  });

  expect(changes).toMatchObject([{ after: { proxied: true, ttl: 1 } }]);
});

it.each<[string, Partial<DnsRecord>, BulkAction, RegExp]>([
  [
    'deleting a read-only record',
    { isReadOnly: true },
    { kind: 'delete' },
    /Managed/,
  ],
  [
    'proxying a TXT record',
    { type: 'TXT' },
    { kind: 'proxy', proxied: true },
    /can’t be proxied/,
  ],
  [
    'the TTL of a proxied record',
    { proxied: true },
    { kind: 'ttl', ttl: 300 },
    /stays Auto/,
  ],
  [
    'a TTL that is already set',
    { ttl: 300 },
    { kind: 'ttl', ttl: 300 },
    /Already/,
  ],
])('skips %s', (_case, overrides, action, expectedReason) => {
  expect(
    planBulkAction(ZONE, [buildDnsRecord(overrides)], action),
  ).toMatchObject({
    changes: [],
    skipped: [{ reason: expect.stringMatching(expectedReason) }],
  });
});
