import { filterRecordGroups, groupRecords } from '@/dns/recordList';
import { buildDnsRecord } from '../support/factories';

it('orders groups with the common types first', () => {
  const records = ['CAA', 'TXT', 'A'].map(type => buildDnsRecord({ type }));

  expect(groupRecords(records, 'example.com').map(group => group.type)).toEqual(
    ['A', 'TXT', 'CAA'],
  );
});

it.each([
  ['bücher', { name: 'www.xn--bcher-kva.example' }],
  ['xn--bcher', { name: 'www.xn--bcher-kva.example' }],
  ['2001:DB8:0:0:0:0:0:1', { type: 'AAAA', content: '2001:db8::1' }],
  [' WWW.example.com. ', {}],
  ['gateway', { comment: 'Office Gateway' }],
])('finds %j in a record with %j', (text, overrides) => {
  const groups = groupRecords(
    [
      buildDnsRecord(overrides),
      buildDnsRecord({ type: 'TXT', name: 'other.test' }),
    ],
    'example.com',
  );

  expect(filterRecordGroups(groups, text)).toHaveLength(1);
});
