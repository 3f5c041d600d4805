// The package's index would bundle every language.
import english from 'i18n-iso-countries/langs/en.json';

const TOR_CODE = 'T1';
const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** A list holds the official name first, then its aliases. */
const ISO_NAMES: Record<string, string | string[]> = english.countries;

/** Cloudflare's two non-ISO codes, and the countries whose official name is not the common one. */
const NAME_OVERRIDES: Record<string, string> = {
  [TOR_CODE]: 'Tor',
  XX: 'Unknown',
  BN: 'Brunei',
  BQ: 'Caribbean Netherlands',
  CD: 'DR Congo',
  CI: 'Côte d’Ivoire',
  CN: 'China',
  CZ: 'Czechia',
  FK: 'Falkland Islands',
  FM: 'Micronesia',
  GM: 'Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MF: 'Saint Martin',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SX: 'Sint Maarten',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VA: 'Vatican City',
  VG: 'British Virgin Islands',
  VI: 'U.S. Virgin Islands',
};

/** `code` is ISO 3166-1 alpha-2, T1 or XX. An unassigned code is returned as it is. */
export function getCountryName(code: string): string {
  const key = code.toUpperCase() || 'XX';
  return NAME_OVERRIDES[key] ?? [ISO_NAMES[key]].flat()[0] ?? key;
}

/** Returns an emoji: the country's flag, an onion for Tor, or a globe for any other `code`. */
export function getCountryFlag(code: string): string {
  const key = code.toUpperCase();
  if (key === TOR_CODE) return '🧅';
  if (!ISO_NAMES[key]) return '🌐';
  return String.fromCodePoint(
    ...[...key].map(letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );
}
