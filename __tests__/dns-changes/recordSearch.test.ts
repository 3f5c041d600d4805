import { indexZones, searchZones } from '@/dns/recordSearch';
import { buildDnsRecord } from '../support/factories';

const RECORDS = [
  buildDnsRecord({ id: 'seven', content: '203.0.113.7' }),
  buildDnsRecord({ id: 'seventy', content: '203.0.113.70' }),
  buildDnsRecord({
    id: 'vpn',
    name: 'vpn.example.com',
    content: '10.0.0.9',
    comment: 'Office gateway, was 10.9.9.1',
  }),
  buildDnsRecord({ id: 'ipv6', type: 'AAAA', content: '2001:db8::1' }),
  buildDnsRecord({ id: 'longer-ipv6', type: 'AAAA', content: '2001:db8::1:5' }),
  buildDnsRecord({
    id: 'spf',
    type: 'TXT',
    content: 'v=spf1 ip4:198.51.100.0/24 -all',
  }),
  buildDnsRecord({ id: 'alias', type: 'CNAME', content: 'app.example.net' }),
  buildDnsRecord({
    id: 'books',
    name: 'xn--bcher-kva.example.com',
    content: '192.0.2.1',
  }),
];

function findIds(text: string) {
  return searchZones(indexZones([{ records: RECORDS }]), text).flatMap(
    ({ entries }) => entries.map(({ record }) => record.id),
  );
}

it.each([
  ['part of a name', 'VPN', ['vpn']],
  ['a comment', 'office', ['vpn']],
  ['a value', 'app.example', ['alias']],
  ['a Unicode name', 'bücher', ['books']],
  ['a pasted URL', 'https://App.example.net/', ['alias']],
  ['the start of an address', '203.0.113.', ['seven', 'seventy']],
  ['a whole address, and no longer one', '203.0.113.7', ['seven']],
  ['an address pasted with a port', ' 203.0.113.7:443\n', ['seven']],
  ['an address within a comment', '10.9.9.1', ['vpn']],
  ['another spelling of an IPv6 address', '2001:DB8:0:0:0:0:0:1', ['ipv6']],
  ['an address within an SPF range', '198.51.100.9', ['spf']],
  ['an IPv4 range', '203.0.113.0/26', ['seven']],
  ['an IPv6 range', '2001:db8::/32', ['ipv6', 'longer-ipv6']],
  ['a range that contains an SPF range', '198.51.0.0/16', ['spf']],
])('finds records by %s', (_case, text, expectedIds) => {
  expect(findIds(text)).toEqual(expectedIds);
});

it.each(['', '  ', '203.0.113.0/33', '32.1.0.0/16', '(['])(
  'finds nothing for %j',
  text => {
    expect(findIds(text)).toEqual([]);
  },
);

it('reuses the index of a zone whose records are unchanged', () => {
  const [firstIndex] = indexZones([{ records: RECORDS }]);

  const [secondIndex] = indexZones([
    { records: RECORDS },
    { records: [buildDnsRecord()] },
  ]);

  expect(secondIndex?.entries).toBe(firstIndex?.entries);
});
