import { getChangedProperties } from '@/dns/diff';
import { buildDnsRecord } from '../support/factories';

it.each([
  ['AAAA', '2001:DB8:0:0:0:0:0:1', '2001:db8::1'],
  [
    'CNAME',
    's1._domainkey.Mail.example.net.',
    's1._domainkey.mail.example.net',
  ],
])('treats the %s values %s and %s as equal', (type, before, after) => {
  expect(
    getChangedProperties(
      buildDnsRecord({ type, content: before }),
      buildDnsRecord({ type, content: after }),
    ),
  ).toEqual([]);
});

it('treats the case of TXT content as a change', () => {
  expect(
    getChangedProperties(
      buildDnsRecord({ type: 'TXT', content: 'key' }),
      buildDnsRecord({ type: 'TXT', content: 'KEY' }),
    ),
  ).toEqual(['content']);
});

it('ignores the order of tags', () => {
  expect(
    getChangedProperties(
      buildDnsRecord({ tags: ['a:1', 'b:2'] }),
      buildDnsRecord({ tags: ['b:2', 'a:1'] }),
    ),
  ).toEqual([]);
});
