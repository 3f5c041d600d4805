import { getInlineDiff } from '@/dns/describeChange';
import type { DnsRecord } from '@/dns/types';
import { buildDnsRecord } from '../support/factories';

function getUpdateDiff(before: DnsRecord, overrides: Partial<DnsRecord>) {
  return getInlineDiff(
    { kind: 'update', before, after: { ...before, ...overrides } },
    'example.com',
  );
}

it('marks only the SPF term that changes', () => {
  const before = buildDnsRecord({
    type: 'TXT',
    content: 'v=spf1 ip4:203.0.113.7 -all',
  });

  const [valueLine] = getUpdateDiff(before, {
    content: 'v=spf1 ip4:192.0.2.1 -all',
  });

  expect(valueLine).toEqual([
    { kind: 'unchanged', text: 'v=spf1' },
    { kind: 'removed', text: 'ip4:203.0.113.7' },
    { kind: 'added', text: 'ip4:192.0.2.1' },
    { kind: 'unchanged', text: '-all' },
  ]);
});

it('shows a changed attribute on a line below the unchanged value', () => {
  expect(getUpdateDiff(buildDnsRecord(), { ttl: 300 })).toEqual([
    [{ kind: 'unchanged', text: '203.0.113.7' }],
    [
      { kind: 'removed', text: 'TTL Auto' },
      { kind: 'added', text: 'TTL 5 min' },
    ],
  ]);
});
