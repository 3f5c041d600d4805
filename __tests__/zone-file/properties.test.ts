import fc from 'fast-check';
import { getChangedProperties, getRecordIdentity } from '@/dns/diff';
import { formatComment } from '@/dns/zone-file/attributes';
import { formatZoneFile } from '@/dns/zone-file/formatZoneFile';
import { parseZoneFile } from '@/dns/zone-file/parseZoneFile';
import { planImport } from '@/dns/zone-file/planImport';
import { zoneRecords } from './recordArbitraries';

const SEED = { seed: 20270109, numRuns: 300 };
const ZONE = { name: 'example.com', isFreePlan: true };

const ENTRIES = [
  ['$origin', 'example.com.'],
  ['$ttl', '1h'],
  ['@', 'in', 'mx', '10', 'mx.example.net.'],
  ['', '5m', 'in', 'aaaa', '2001:db8::a', ';', 'cf_tags=cf-proxied:true'],
  ['www', 'in', '300', 'cname', 'app'],
  ['mx', 'a', '192.0.2.1'],
  ['_sip._tcp', 'srv', '(', '0', '5'],
  ['', '5060', 'sip', ')'],
  ['@', 'txt', '"1;  2"', '"3"'],
  ['@', 'caa', '128', 'issue', '";"'],
  ['host', 'sshfp', '4', '2', 'ab12', 'cd34'],
];

const malformedTexts = fc.string({
  unit: fc.oneof(
    fc.constantFrom(
      ...ENTRIES.flat().map(token => `${token} `),
      'loc ',
      'https ',
    ),
    fc.constantFrom(
      '\n',
      '\r',
      ' ',
      '"',
      '\\',
      '\\999',
      '.',
      '$',
      '“',
      'xn--',
      '\ud800',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  ),
  maxLength: 100,
  size: 'max',
});

it('plans no change for the export of the same zone', () => {
  fc.assert(
    fc.property(zoneRecords, records => {
      const file = parseZoneFile(formatZoneFile(records, ZONE.name), ZONE.name);

      const plan = planImport(file, records, ZONE, { deletesAbsent: true });

      expect(file).toMatchObject({ errors: [], ambiguousTargets: [] });
      expect(plan).toMatchObject({ changes: [], skipped: [], adjusted: [] });
    }),
    SEED,
  );
});

it('reads every value and attribute back from an export', () => {
  fc.assert(
    fc.property(zoneRecords, records => {
      const file = parseZoneFile(formatZoneFile(records, ZONE.name), ZONE.name);

      for (const record of records) {
        const parsedRecord = file.records.find(
          candidate =>
            getRecordIdentity(candidate) === getRecordIdentity(record),
        );
        const expectedRecord = {
          ...record,
          comment: formatComment(record.comment),
        };
        expect(
          parsedRecord && getChangedProperties(expectedRecord, parsedRecord),
        ).toEqual([]);
      }
    }),
    SEED,
  );
});

it('never throws on malformed text', () => {
  fc.assert(
    fc.property(malformedTexts, text => {
      expect(() =>
        planImport(parseZoneFile(text, ZONE.name), [], ZONE),
      ).not.toThrow();
    }),
    { ...SEED, numRuns: 2000 },
  );
});

it('accounts for a record line that is cut off at any position', () => {
  fc.assert(
    fc.property(zoneRecords, fc.nat(), (records, position) => {
      const line = formatZoneFile(records, ZONE.name).split('\n').at(-2) ?? '';

      const file = parseZoneFile(
        line.slice(0, 1 + (position % line.length)),
        ZONE.name,
      );

      expect([...file.records, ...file.errors, ...file.skipped]).toHaveLength(
        1,
      );
    }),
    SEED,
  );
});

it('reads the same records with other line ends, spacing or case', () => {
  const expectedRecords = parseZoneFile(
    ENTRIES.map(tokens => tokens.join(' ')).join('\n'),
    ZONE.name,
  ).records;
  const styles = fc.record({
    byteOrderMark: fc.constantFrom('', '\uFEFF'),
    indent: fc.constantFrom('', '    ', '\t'),
    separator: fc.constantFrom(' ', '\t', '  \t ', '\u00A0'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', ' \n\t\n'),
    isUpperCase: fc.boolean(),
  });

  expect(expectedRecords).toHaveLength(8);
  fc.assert(
    fc.property(
      styles,
      ({ byteOrderMark, indent, separator, lineEnd, isUpperCase }) => {
        const text =
          byteOrderMark +
          ENTRIES.map(tokens => indent + tokens.join(separator)).join(lineEnd);

        expect(
          parseZoneFile(isUpperCase ? text.toUpperCase() : text, ZONE.name)
            .records,
        ).toEqual(expectedRecords);
      },
    ),
    SEED,
  );
});
