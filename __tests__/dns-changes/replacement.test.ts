import { indexZones } from '@/dns/recordSearch';
import { buildRecordValue, formatRecordValue } from '@/dns/recordValues';
import {
  parseNewValue,
  parseTarget,
  planReplacement,
  type Target,
} from '@/dns/replacement';
import type { DnsRecord } from '@/dns/types';
import { buildDnsRecord } from '../support/factories';

const ADDRESS: Target = { kind: 'ipv4', value: '203.0.113.7' };
const IPV6_ADDRESS: Target = { kind: 'ipv6', value: '2001:db8::1' };
const HOSTNAME: Target = { kind: 'hostname', value: 'old.example.com' };
const NEW_VALUES = {
  ipv4: '192.0.2.1',
  ipv6: '2001:db8::2',
  hostname: 'new.example.com',
};

function planChanges(target: Target, ...overrides: Partial<DnsRecord>[]) {
  const zone = {
    credentialId: 'agency',
    id: 'zone-1',
    name: 'example.com',
    isFreePlan: true,
  };
  const index = indexZones([
    { ...zone, records: overrides.map(buildDnsRecord) },
  ]);
  return planReplacement(index, target, NEW_VALUES[target.kind]);
}

function getNewValues(target: Target, record: Partial<DnsRecord>) {
  return planChanges(target, record).changes.map(
    ({ after }) => after && formatRecordValue(after),
  );
}

it.each([
  ['A', ADDRESS, ['203.0.113.7'], '192.0.2.1'],
  ['AAAA', IPV6_ADDRESS, ['2001:DB8:0::1'], '2001:db8::2'],
  ['CNAME', HOSTNAME, ['Old.example.com.'], 'new.example.com'],
  ['MX', HOSTNAME, [0, 'old.example.com'], '0 new.example.com'],
  [
    'SRV',
    HOSTNAME,
    [1, 5, 5060, 'old.example.com'],
    '1 5 5060 new.example.com',
  ],
])(
  'replaces the target of a %s record',
  (type, target, values, expectedValue) => {
    expect(getNewValues(target, buildRecordValue(type, values))).toEqual([
      expectedValue,
    ]);
  },
);

it.each([
  [
    'ip4:203.0.113.70 ip4:203.0.113.7',
    ADDRESS,
    'ip4:203.0.113.70 ip4:192.0.2.1',
  ],
  ['mx  ~IP4:203.0.113.7/32', ADDRESS, 'mx  ~IP4:192.0.2.1/32'],
  ['ip4:192.0.2.1 ip4:203.0.113.7', ADDRESS, 'ip4:192.0.2.1'],
  ['ip6:2001:DB8:0::1', IPV6_ADDRESS, 'ip6:2001:db8::2'],
  [
    'a:old.example.com/24 include:OLD.example.com',
    HOSTNAME,
    'a:new.example.com/24 include:new.example.com',
  ],
  ['redirect=old.example.com', HOSTNAME, 'redirect=new.example.com'],
])(
  'replaces the target within the SPF terms "%s"',
  (terms, target, expectedTerms) => {
    expect(
      getNewValues(target, { type: 'TXT', content: `v=spf1 ${terms}` }),
    ).toEqual([`v=spf1 ${expectedTerms}`]);
  },
);

it.each([
  ['A', '203.0.113.70', ADDRESS],
  ['CNAME', 'very.old.example.com', HOSTNAME],
  ['TXT', 'v=spf1 include:old.example.com.au -all', HOSTNAME],
])('ignores a %s record with the longer value %s', (type, content, target) => {
  expect(planChanges(target, { type, content })).toEqual({
    changes: [],
    skipped: [],
  });
});

it('deletes the old record when its name already has the new value', () => {
  const { changes } = planChanges(
    ADDRESS,
    { content: ADDRESS.value },
    { content: NEW_VALUES.ipv4 },
  );

  expect(changes).toMatchObject([
    { kind: 'delete', before: { content: ADDRESS.value } },
  ]);
});

it.each([
  ['a read-only record', ADDRESS, { isReadOnly: true }, /Managed/],
  [
    'an SPF range',
    ADDRESS,
    { type: 'TXT', content: 'v=spf1 ip4:203.0.113.7/24 -all' },
    /range/,
  ],
  [
    'a text other than SPF',
    ADDRESS,
    { type: 'TXT', content: 'origin=203.0.113.7' },
    /text/,
  ],
  [
    'a CNAME that would point to itself',
    HOSTNAME,
    { type: 'CNAME', name: NEW_VALUES.hostname, content: HOSTNAME.value },
    /itself/,
  ],
])('skips %s and gives the reason', (_case, target, record, expectedReason) => {
  expect(planChanges(target, record)).toMatchObject({
    changes: [],
    skipped: [{ reason: expect.stringMatching(expectedReason) }],
  });
});

it.each(['203.0.113', '203.0.113.0/24', 'www', 'office gateway'])(
  'offers no replace for %j',
  text => {
    expect(parseTarget(text)).toBeUndefined();
  },
);

it.each([
  [' 192.0.2.1\n', ADDRESS, '192.0.2.1'],
  ['[2001:DB8:0::2]', IPV6_ADDRESS, '2001:db8::2'],
  ['https://Bücher.example/', HOSTNAME, 'xn--bcher-kva.example'],
])('normalizes the new value %j', (text, target, value) => {
  expect(parseNewValue(target, text)).toEqual({ isValid: true, value });
});

it.each([
  ['2001:db8::2', ADDRESS, /IPv4/],
  ['192.0.2.1', HOSTNAME, /hostname/],
  ['OLD.example.com.', HOSTNAME, /different/],
])('rejects the new value %j', (text, target, expectedMessage) => {
  expect(parseNewValue(target, text)).toMatchObject({
    message: expect.stringMatching(expectedMessage),
  });
});
