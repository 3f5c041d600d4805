import fc from 'fast-check';
import { getRelativeName, parseRecordName } from '@/dns/names';

const SEED = { seed: 20270109 };
const relativeNames = fc
  .array(fc.stringMatching(/^[a-z0-9_]{1,12}$/), { minLength: 1, maxLength: 4 })
  .map(labels => labels.join('.'));

it.each([
  ['www', 'www.example.com'],
  ['WWW', 'www.example.com'],
  ['www.example.com', 'www.example.com'],
  ['www.example.com.', 'www.example.com'],
  [' www ', 'www.example.com'],
  ['@', 'example.com'],
  ['_dmarc', '_dmarc.example.com'],
  ['*.dev', '*.dev.example.com'],
  ['s1._domainkey', 's1._domainkey.example.com'],
  ['myexample.com', 'myexample.com.example.com'],
])('expands %j to %s', (text, expectedName) => {
  expect(parseRecordName(text, 'example.com')).toEqual({
    isValid: true,
    value: expectedName,
  });
});

it.each([
  ['www.bücher.example', 'xn--bcher-kva.example'],
  ['www.xn--bcher-kva.example', 'bücher.example'],
])('adds no second suffix to %s in zone %s', (text, zoneName) => {
  expect(parseRecordName(text, zoneName)).toEqual({
    isValid: true,
    value: 'www.xn--bcher-kva.example',
  });
});

it.each([
  '',
  'a b',
  'a..b',
  'a.*',
  'https://www',
  'www.other.net.',
  'a'.repeat(64),
  'abcdefghi.'.repeat(25) + 'a',
])('refuses the name %j', text => {
  expect(parseRecordName(text, 'example.com').isValid).toBe(false);
});

it('gives every spelling of a name the same result', () => {
  fc.assert(
    fc.property(
      relativeNames,
      fc.constantFrom('', '.example.com', '.Example.COM.'),
      (name, suffix) => {
        expect(
          parseRecordName(` ${name.toUpperCase()}${suffix}\n`, 'example.com'),
        ).toEqual({ isValid: true, value: `${name}.example.com` });
      },
    ),
    SEED,
  );
});

it('expands a relative name back to the full name', () => {
  fc.assert(
    fc.property(relativeNames, name => {
      const fullName = `${name}.example.com`;

      expect(
        parseRecordName(
          getRelativeName(fullName, 'example.com'),
          'example.com',
        ),
      ).toEqual({ isValid: true, value: fullName });
    }),
    SEED,
  );
});
