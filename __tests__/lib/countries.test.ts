import { getCountryFlag, getCountryName } from '@/lib/countries';

it.each([
  ['DE', 'Germany'],
  ['de', 'Germany'],
  ['US', 'United States'],
  ['GB', 'United Kingdom'],
  ['TW', 'Taiwan'],
  ['T1', 'Tor'],
  ['XX', 'Unknown'],
  ['', 'Unknown'],
  ['ZZ', 'ZZ'],
])('names the code "%s" %s', (code, expectedName) => {
  expect(getCountryName(code)).toBe(expectedName);
});

it.each([
  ['DE', '🇩🇪'],
  ['jp', '🇯🇵'],
  ['T1', '🧅'],
  ['XX', '🌐'],
  ['', '🌐'],
])('gives the code "%s" the flag %s', (code, expectedFlag) => {
  expect(getCountryFlag(code)).toBe(expectedFlag);
});
