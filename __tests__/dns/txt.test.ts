import fc from 'fast-check';
import { decodeTxt, encodeTxt } from '@/dns/txt';

const SEED = { seed: 20270109 };
const texts = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
  fc.string({ unit: 'binary-ascii', maxLength: 900, size: 'max' }),
);

it.each([
  ['"v=spf1 -all"', 'v=spf1 -all'],
  ['v=spf1 -all', 'v=spf1 -all'],
  ['"ab" "cd"', 'abcd'],
  ['"say \\"hi\\""', 'say "hi"'],
  ['"caf\\195" "\\169"', 'café'],
])('decodes %s', (content, expectedText) => {
  expect(decodeTxt(content)).toBe(expectedText);
});

it('decodes any encoded text to itself', () => {
  fc.assert(
    fc.property(texts, text => {
      expect(decodeTxt(encodeTxt(text))).toBe(text);
    }),
    SEED,
  );
});

it('encodes no string of more than 255 bytes', () => {
  fc.assert(
    fc.property(texts, text => {
      const strings = encodeTxt(text).match(/"(?:[^"\\]|\\.)*"/gs) ?? [];

      expect(
        Math.max(
          ...strings.map(string => Buffer.byteLength(decodeTxt(string))),
        ),
      ).toBeLessThanOrEqual(255);
    }),
    SEED,
  );
});
