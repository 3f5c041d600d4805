import fc from 'fast-check';
import { getRecordIdentity } from '@/dns/diff';
import type { FieldKind } from '@/dns/fieldKinds';
import {
  COMMON_TYPES,
  getRecordFields,
  isProxiableType,
  OTHER_TYPES,
} from '@/dns/recordTypes';
import { buildRecordValue, type RecordValue } from '@/dns/recordValues';
import type { FieldValue } from '@/dns/types';
import { buildDnsRecord } from '../support/factories';

const labels = fc.oneof(
  fc.stringMatching(/^[a-z0-9_]{1,10}$/),
  fc.constantFrom('a', 'mx', 'in', 'txt', '300'),
);
const hostnames = fc
  .tuple(labels, fc.constantFrom('example.com', 'example.net'))
  .map(parts => parts.join('.'));
const bytes = fc
  .uint8Array({ minLength: 1, maxLength: 48 })
  .map(array => Buffer.from(array));
const syntaxFragments = fc.constantFrom(
  '"',
  '\\',
  ';',
  ',',
  '(',
  ')',
  ' ',
  '“',
  '”',
  'cf_tags=',
  'p=1',
  '\\065',
);
const texts = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.string({ unit: 'binary-ascii', minLength: 1 }),
  fc.string({ unit: syntaxFragments, minLength: 1 }),
);

const FIELD_VALUES: Record<FieldKind, fc.Arbitrary<FieldValue>> = {
  ipv4: fc.ipV4(),
  ipv6: fc.ipV6(),
  hostname: hostnames,
  target: fc.oneof(hostnames, fc.constant('.')),
  txt: fc.oneof(texts, fc.string({ minLength: 3000, maxLength: 3000 })),
  uint8: fc.nat(255),
  uint16: fc.nat(65_535),
  keyword: fc.constantFrom('issue', 'issuewild', 'iodef'),
  quoted: fc.oneof(texts, fc.constant('')),
  uri: fc.webUrl(),
  parameters: fc.constantFrom(
    '',
    'alpn="h3,h2"',
    'alpn=h2 no-default-alpn port=8443',
    'ech="AEX+/w=="',
  ),
  hex: bytes.map(buffer => buffer.toString('hex').toUpperCase()),
  base64: bytes.map(buffer => buffer.toString('base64')),
};

const editableValues = fc
  .constantFrom(...COMMON_TYPES, ...COMMON_TYPES, ...OTHER_TYPES)
  .chain(type =>
    fc
      .tuple(...getRecordFields(type).map(field => FIELD_VALUES[field.kind]))
      .map(values => buildRecordValue(type, values)),
  );

const seconds = fc.nat(59_999).map(milliseconds => milliseconds / 1000);
const metres = fc.nat(1_000_000).map(centimetres => centimetres / 100);
const locationValues = fc
  .record({
    lat_degrees: fc.nat(89),
    lat_minutes: fc.nat(59),
    lat_seconds: seconds,
    lat_direction: fc.constantFrom('N', 'S'),
    long_degrees: fc.nat(179),
    long_minutes: fc.nat(59),
    long_seconds: seconds,
    long_direction: fc.constantFrom('E', 'W'),
    altitude: fc.integer({ min: -1000, max: 9000 }),
    size: metres,
    precision_horz: metres,
    precision_vert: metres,
  })
  .map((data): RecordValue => ({
    type: 'LOC',
    content: Object.values(data).join(' '),
    data,
  }));

const records = fc
  .record({
    value: fc.oneof({ arbitrary: editableValues, weight: 15 }, locationValues),
    name: fc.oneof(
      labels.map(label => `${label}.example.com`),
      fc.constantFrom('example.com', '*.example.com'),
    ),
    ttl: fc.constantFrom(1, 30, 300, 86_400),
    proxied: fc.boolean(),
    comment: fc.oneof(fc.constant(''), texts),
    tags: fc.array(
      fc.oneof(
        labels,
        fc.tuple(labels, texts).map(parts => parts.join(':')),
      ),
      { maxLength: 3 },
    ),
    settings: fc.record({
      ipv4_only: fc.boolean(),
      ipv6_only: fc.boolean(),
      flatten_cname: fc.boolean(),
    }),
    isReadOnly: fc.boolean(),
  })
  .map(({ value, ...attributes }) => {
    const proxied = attributes.proxied && isProxiableType(value.type);
    return buildDnsRecord({
      ...value,
      ...attributes,
      proxied,
      ttl: proxied ? 1 : attributes.ttl,
    });
  });

/** The records of a zone named example.com, of every type. It has no apex NS, which an import skips. */
export const zoneRecords = fc.uniqueArray(
  records.filter(({ type, name }) => type !== 'NS' || name !== 'example.com'),
  { minLength: 1, maxLength: 12, selector: getRecordIdentity },
);
