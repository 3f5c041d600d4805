import type { PurgeKind } from '@/cloudflare/purge';
import { parsePurgeList } from '@/cloudflare/purgeList';

function parseList(text: string, kind: PurgeKind = 'files') {
  return parsePurgeList(text, kind, 'example.com');
}

it.each([
  ['line feeds', 'example.com/a\nexample.com/b'],
  ['CRLF and blank lines', '\r\nexample.com/a\r\n\r\nexample.com/b\r\n'],
  ['spaces and tabs', '  example.com/a \t example.com/b  '],
  ['commas and spaces', 'example.com/a, example.com/b,'],
  ['a comma before a scheme', 'https://example.com/a,https://example.com/b'],
])('splits URLs at %s', (_separator, text) => {
  expect(parseList(text)).toMatchObject({
    entries: ['https://example.com/a', 'https://example.com/b'],
    errors: [],
  });
});

it.each<[PurgeKind, string, string]>([
  ['files', 'www.example.com', 'https://www.example.com/'],
  ['files', '//cdn.example.com/app.js', 'https://cdn.example.com/app.js'],
  ['files', 'HTTP://Example.COM/App.css', 'http://example.com/App.css'],
  ['files', 'example.com/a?v=2#top', 'https://example.com/a?v=2'],
  ['files', 'example.com:8443/a', 'https://example.com:8443/a'],
  [
    'files',
    'example.com/w=80,q=75/a.png',
    'https://example.com/w=80,q=75/a.png',
  ],
  ['files', 'example.com/café%20menu', 'https://example.com/caf%C3%A9%20menu'],
  ['hosts', 'https://WWW.example.com/', 'www.example.com'],
  ['hosts', 'www.example.com.', 'www.example.com'],
  ['prefixes', 'https://example.com/assets', 'example.com/assets'],
  ['prefixes', 'example.com/assets/*', 'example.com/assets/'],
  ['tags', ' Blog, ', 'blog'],
])('normalizes the %s entry %j to %s', (kind, text, expected) => {
  expect(parseList(text, kind).entries).toEqual([expected]);
});

it('converts a Unicode host to Punycode', () => {
  expect(
    parsePurgeList('bücher.example/a', 'files', 'xn--bcher-kva.example')
      .entries,
  ).toEqual(['https://xn--bcher-kva.example/a']);
});

it('counts two spellings of one URL as a duplicate', () => {
  expect(parseList('example.com/a\nhttps://EXAMPLE.com/a')).toMatchObject({
    entries: ['https://example.com/a'],
    duplicateCount: 1,
  });
});

it.each<[PurgeKind, string, string]>([
  ['files', 'https://example.net/a', 'is outside example.com.'],
  ['files', 'notexample.com/a', 'is outside example.com.'],
  ['hosts', 'example.com.example.net', 'is outside example.com.'],
  ['files', '/app.css', 'needs a host'],
  ['files', 'example.com/assets/*', 'has a wildcard'],
  ['files', 'ftp://example.com/a', 'is not a web address'],
  ['files', 'example.com:port/a', 'has an invalid port'],
  ['hosts', 'example.com/blog', 'has a path'],
  ['prefixes', 'example.com/a?v=2', 'has a query'],
])('names the invalid %s entry %s', (kind, text, expectedCause) => {
  expect(parseList(text, kind).errors).toEqual([
    expect.stringContaining(`“${text}” ${expectedCause}`),
  ]);
});

it('refuses a prefix with more than 31 path separators', () => {
  expect(parseList(`example.com${'/a'.repeat(32)}`, 'prefixes').errors).toEqual(
    [expect.stringContaining('more than 31 folders deep')],
  );
});

it('refuses a tag of more than 1,024 characters', () => {
  expect(parseList('a'.repeat(1025), 'tags').errors).toEqual([
    expect.stringContaining('…” is longer than 1024 characters'),
  ]);
});
