import { toASCII, toUnicode } from 'punycode/punycode.js';

/** Returns `name` as lower-case ASCII (Punycode) without surrounding whitespace or a trailing dot. */
export function toAsciiName(name: string): string {
  return toASCII(name.trim().normalize('NFKC').toLowerCase()).replace(
    /\.$/,
    '',
  );
}

/** Returns the Unicode spelling of `name`, or `name` itself when it is not valid Punycode. */
export function toDisplayName(name: string): string {
  if (!name.includes('xn--')) return name;
  try {
    return toUnicode(name);
  } catch (error) {
    if (error instanceof RangeError) return name;
    throw error;
  }
}

/** Tests whether either spelling of `name` contains `lowerCaseText`. */
export function matchesName(name: string, lowerCaseText: string): boolean {
  return (
    name.includes(lowerCaseText) || toDisplayName(name).includes(lowerCaseText)
  );
}
