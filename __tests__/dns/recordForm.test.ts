import { getChangedProperties } from '@/dns/diff';
import {
  convertFormValues,
  createEmptyForm,
  parseRecordForm,
  toRecordForm,
  type RecordForm,
} from '@/dns/recordForm';
import { buildDnsRecord } from '../support/factories';

const ZONE = { name: 'example.com', isFreePlan: true };

function parseNewRecord(
  type: string,
  values: string[],
  overrides: Partial<RecordForm> = {},
) {
  return parseRecordForm(
    { ...createEmptyForm(type), name: 'www', values, ...overrides },
    ZONE,
  );
}

it.each([
  ['A', '1.2.3', /IPv4/],
  ['A', '203.0.113.256', /IPv4/],
  ['A', '203.0.113.7:80', /IPv4/],
  ['AAAA', '1.2.3.4', /IPv6/],
  ['AAAA', 'fe80::1%eth0', /IPv6/],
  ['CNAME', 'https://app.example.net/', /only a hostname/],
  ['CNAME', '203.0.113.7', /only a hostname/],
  ['TXT', '', /Enter the text/],
  ['TXT', '"unclosed', /not closed/],
  ['TXT', 'first\nsecond', /line break/],
])(
  'refuses the %s value %j beside its field',
  (type, value, expectedMessage) => {
    expect(parseNewRecord(type, [value])).toEqual({
      isValid: false,
      errors: [
        { path: 'values.0', message: expect.stringMatching(expectedMessage) },
      ],
    });
  },
);

it('refuses new text of more than 2,048 characters', () => {
  expect(parseNewRecord('TXT', ['a'.repeat(2049)])).toMatchObject({
    errors: [{ path: 'values.0' }],
  });
});

it.each(['', '-1', '65536', '1.5'])('refuses the MX priority %j', priority => {
  expect(parseNewRecord('MX', [priority, 'mx.example.net'])).toMatchObject({
    errors: [{ path: 'values.0' }],
  });
});

it.each(['30', '86401', 'soon'])('refuses the new TTL %j', ttl => {
  expect(parseNewRecord('A', ['203.0.113.7'], { ttl })).toMatchObject({
    errors: [{ path: 'ttl' }],
  });
});

it.each([
  [
    'CNAME',
    's1._domainkey.Mail.example.net.',
    's1._domainkey.mail.example.net',
  ],
  ['AAAA', '2001:DB8:0:0:0:0:0:1', '2001:db8::1'],
  ['A', ' 203.0.113.7\n', '203.0.113.7'],
  ['TXT', '"v=spf1 -all"', 'v=spf1 -all'],
  ['TXT', '“v=spf1 -all”', 'v=spf1 -all'],
  ['TXT', '"v=DKIM1; p=ab"\r\n  "cd"', 'v=DKIM1; p=abcd'],
])('normalizes the %s value %j', (type, value, expectedContent) => {
  expect(parseNewRecord(type, [value])).toMatchObject({
    record: { content: expectedContent },
  });
});

it('forces the automatic TTL on a proxied record', () => {
  expect(
    parseNewRecord('A', ['203.0.113.7'], { proxied: true, ttl: '300' }),
  ).toMatchObject({ record: { ttl: 1 } });
});

it('turns the proxy off for a type that cannot be proxied', () => {
  expect(parseNewRecord('TXT', ['hello'], { proxied: true })).toMatchObject({
    record: { proxied: false },
  });
});

it('accepts an existing value of 3,000 characters and an existing TTL of 30', () => {
  const original = buildDnsRecord({
    type: 'TXT',
    content: 'a'.repeat(3000),
    ttl: 30,
  });

  const result = parseRecordForm(
    { ...toRecordForm(original, ZONE.name), comment: 'Edited' },
    ZONE,
    original,
  );

  expect(
    result.isValid && getChangedProperties(original, result.record),
  ).toEqual(['comment']);
});

it('keeps the typed target when the type changes', () => {
  expect(
    convertFormValues(
      { ...createEmptyForm('CNAME'), values: ['mail.example.net'] },
      'MX',
    ),
  ).toEqual(['10', 'mail.example.net']);
});

it('gives an untouched field the default of the next type', () => {
  expect(convertFormValues(createEmptyForm('SRV'), 'HTTPS')).toEqual([
    '1',
    '.',
    '',
  ]);
});

it('asks for a hostname when the field is empty', () => {
  expect(parseNewRecord('CNAME', [' '])).toMatchObject({
    errors: [{ message: 'Enter a hostname, such as host.example.net.' }],
  });
});

it('accepts the CAA flags 128', () => {
  expect(parseNewRecord('CAA', ['128', 'issue', 'ca.example'])).toMatchObject({
    record: { data: { flags: 128, tag: 'issue', value: 'ca.example' } },
  });
});

it.each([
  'alpn="h3,h2" no-default-alpn',
  'ALPN=h3,h2   no-default-alpn',
  'alpn=“h3,h2” no-default-alpn=""',
])('normalizes the HTTPS parameters %j', parameters => {
  expect(parseNewRecord('HTTPS', ['1', '.', parameters])).toMatchObject({
    record: { data: { value: 'alpn="h3,h2" no-default-alpn' } },
  });
});

it.each([
  ['HTTPS', ['1', '.', 'alpn="h3'], /key="value"/],
  ['TLSA', ['3', '1', '1', 'abc'], /hexadecimal/],
  ['OPENPGPKEY', ['not*base64'], /Base64/],
  ['URI', ['10', '1', ''], /Enter an address/],
])('refuses the %s values %j', (type, values, expectedMessage) => {
  expect(parseNewRecord(type, values)).toMatchObject({
    errors: [{ message: expect.stringMatching(expectedMessage) }],
  });
});
