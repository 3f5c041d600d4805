import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getRecordIdentity } from '@/dns/diff';
import { parseZoneFile } from '@/dns/zone-file/parseZoneFile';

const SAMPLE_DIRECTORY = path.join(__dirname, 'samples');

function parseLines(...lines: string[]) {
  return parseZoneFile(lines.join('\n'), 'example.com');
}

function getNames(...lines: string[]) {
  return parseLines(...lines).records.map(record => record.name);
}

it.each(readdirSync(SAMPLE_DIRECTORY))(
  'reads the same zone from the layout of %s',
  fileName => {
    const { records, errors } = parseLines(
      readFileSync(path.join(SAMPLE_DIRECTORY, fileName), 'utf8'),
    );

    expect(errors).toEqual([]);
    expect(
      records
        .map(record => `${record.ttl} ${getRecordIdentity(record)}`)
        .sort(),
    ).toEqual([
      '3600 A *.dev.example.com 203.0.113.8',
      '3600 A example.com 203.0.113.7',
      '3600 CNAME www.example.com example.com',
      '3600 MX example.com 10 mx.example.net',
      '3600 SRV _sip._tcp.example.com 0 5 5060 sip.example.com',
      '3600 TXT _dmarc.example.com v=DMARC1; p=none',
    ]);
  },
);

describe('names', () => {
  it('gives an indented record the previous owner', () => {
    expect(getNames('www A 192.0.2.1', '  A 192.0.2.2')).toEqual([
      'www.example.com',
      'www.example.com',
    ]);
  });

  it('reads the owner of a line that is indented by mistake', () => {
    expect(getNames('www A 192.0.2.1', ' api A 192.0.2.2')).toEqual([
      'www.example.com',
      'api.example.com',
    ]);
  });

  it('ignores the indentation that all lines share', () => {
    expect(getNames('  www A 192.0.2.1', '  mx A 192.0.2.2')).toEqual([
      'www.example.com',
      'mx.example.com',
    ]);
  });

  it.each(['a', 'txt', 'in', '300'])(
    'reads %s as an owner at the start of a line',
    owner => {
      expect(getNames(`${owner} IN A 192.0.2.1`)).toEqual([
        `${owner}.example.com`,
      ]);
    },
  );

  it('does not give a record the owner before an invalid one', () => {
    expect(
      getNames('www A 192.0.2.1', 'a..b A 192.0.2.2', '  A 192.0.2.3'),
    ).toEqual(['www.example.com']);
  });

  it('adds no second suffix to a Unicode name', () => {
    expect(
      parseZoneFile('www.bücher.example A 192.0.2.1', 'xn--bcher-kva.example')
        .records,
    ).toMatchObject([{ name: 'www.xn--bcher-kva.example' }]);
  });

  it('reports a dotted target without a final dot, which is relative', () => {
    expect(parseLines('www CNAME app.example.net')).toMatchObject({
      records: [{ content: 'app.example.net.example.com' }],
      ambiguousTargets: [{ lineNumber: 1 }],
    });
  });

  it('reads only dotted targets as full names with hasAbsoluteTargets', () => {
    const { records } = parseZoneFile(
      'www CNAME app.example.net\n@ MX 10 mail',
      'example.com',
      { hasAbsoluteTargets: true },
    );

    expect(records.map(record => record.content)).toEqual([
      'app.example.net',
      'mail.example.com',
    ]);
  });
});

describe('TTL', () => {
  it.each([
    ['www 300 IN A 192.0.2.1', 300],
    ['www IN 300 A 192.0.2.1', 300],
    ['www 1H30m A 192.0.2.1', 5400],
    ['www 1 IN A 192.0.2.1', 1],
    ['www A 192.0.2.1', 1],
    ['$ttl 1d\napi 60 A 192.0.2.1\nwww A 192.0.2.1', 86_400],
    ['api 60 A 192.0.2.1\nwww A 192.0.2.1', 60],
  ])('of the last record in %j is %d', (text, expectedTtl) => {
    expect(parseLines(text).records.at(-1)?.ttl).toBe(expectedTtl);
  });
});

describe('values', () => {
  it.each([
    ['"a; b (c)"', 'a; b (c)'],
    ['"ab" "cd"', 'abcd'],
    ['( "ab" ; first part\n\n "cd" )', 'abcd'],
    ['"say \\"hi\\" \\\\ caf\\195\\169"', 'say "hi" \\ café'],
    ['v=spf1  mx -all', 'v=spf1 mx -all'],
    ['“v=DMARC1; p=none”', 'v=DMARC1; p=none'],
  ])('decodes the text %j', (value, expectedContent) => {
    expect(parseLines(`@ TXT ${value}`).records).toMatchObject([
      { content: expectedContent },
    ]);
  });

  it.each([
    ['@ MX 0 .', { priority: 0, content: '.' }],
    [
      '@ CAA 128 ISSUE "ca.example; id=1"',
      { data: { flags: 128, tag: 'issue', value: 'ca.example; id=1' } },
    ],
    [
      '@ HTTPS 1 . alpn=h3,h2 port="443"',
      { data: { priority: 1, target: '.', value: 'alpn="h3,h2" port="443"' } },
    ],
    ['@ TLSA 3 1 1 ( AB12\n cd34 )', { data: { certificate: 'ab12cd34' } }],
    [
      '@ LOC 52 22 n 4 E -2m',
      {
        data: {
          lat_minutes: 22,
          lat_seconds: 0,
          lat_direction: 'N',
          altitude: -2,
          size: 1,
        },
      },
    ],
  ])('reads %j', (text, expectedRecord) => {
    expect(parseLines(text).records).toMatchObject([expectedRecord]);
  });
});

describe('attributes', () => {
  it.each([
    [
      'cf_tags=cf-proxied:true',
      { proxied: true, ttl: 1, comment: '', tags: [] },
    ],
    [
      'Shop cf_tags=env:live,list:"a,b",cf-flatten-cname',
      {
        comment: 'Shop',
        tags: ['env:live', 'list:a,b'],
        settings: { flatten_cname: true },
      },
    ],
    [
      'mentions cf_tags= here cf_tags=',
      { comment: 'mentions cf_tags= here', tags: [] },
    ],
    ['a 5" disk (old', { comment: 'a 5" disk (old' }],
  ])('are read from the comment %j', (comment, expectedRecord) => {
    expect(
      parseLines(`www 300 CNAME app.example.net. ; ${comment}`).records,
    ).toMatchObject([expectedRecord]);
  });
});

describe('lines that yield no record', () => {
  it.each([
    ['@ SOA ns. admin. 1 2 3 4 5', /SOA/],
    ['@ NS ns1.example.net.', /nameservers/],
    ['@ NSEC www A RRSIG', /DNSSEC/],
    ['# old A 192.0.2.1', /comment/],
  ])('skips %j with a note', (text, expectedMessage) => {
    expect(parseLines(text)).toMatchObject({
      records: [],
      errors: [],
      skipped: [
        { lineNumber: 1, message: expect.stringMatching(expectedMessage) },
      ],
    });
  });

  it.each([
    ['$INCLUDE other.zone', /\$INCLUDE isn’t supported/],
    ['$GENERATE 1-9 host$ A 192.0.2.$', /\$GENERATE isn’t supported/],
    ['$TTL soon', /\$TTL needs/],
    ['$ORIGIN', /\$ORIGIN needs/],
    ['www A Parked', /IPv4 address “Parked”/],
    ['www A 192.0.2.1 web server', /“web server” follows/],
    ['www CNAME 192.0.2.1', /For an IP address/],
    ['www 5x A 192.0.2.1', /“5x” isn’t a valid TTL/],
    ['www CH A 192.0.2.1', /class IN/],
    ['www HINFO "pc" "os"', /“HINFO” isn’t a record type/],
    ['www', /no record type/],
    ['@ ALIAS app.example.net.', /Use a CNAME/],
    ['@ MX mx.example.net.', /value is missing/],
    ['@ LOC 91 N 4 E 0m', /location/],
    ['IN MX 10 mail', /a name or a class/],
    ['www.example.net. A 192.0.2.1', /outside example.com/],
    ['@ TXT "open', /quotation mark is not closed/],
    ['@ TXT ( "open"', /parenthesis is not closed/],
    ['@ TXT "closed" )', /no opening/],
    ['@ TXT "inside" outside', /outside its quotation marks/],
    ['_dmarc TXT v=DMARC1; p=none', /needs quotation marks/],
    ['www A 192.0.2.1 ; cf_tags=cf-proxied:yes', /true or false/],
  ])(
    'names the line and cause for %j, and reads the lines around it',
    (text, expectedMessage) => {
      expect(
        parseLines(
          'first A 192.0.2.1',
          '',
          text,
          'last.example.com. TXT ( "a" )',
        ),
      ).toMatchObject({
        records: [{ name: 'first.example.com' }, { name: 'last.example.com' }],
        errors: [
          { lineNumber: 3, message: expect.stringMatching(expectedMessage) },
        ],
      });
    },
  );

  it.each([
    ['a file over 5 MB', 'www A 192.0.2.1\n'.repeat(330_000), /5 MB/],
    ['a line of 4 MB', `@ TXT "${'\\"'.repeat(2_000_000)}"`, /too long/],
    ['a text over 4,096 bytes', `@ TXT "${'é'.repeat(2049)}"`, /4,096 bytes/],
    [
      'a name that overflows Punycode',
      `${'a'.repeat(5000)}\u{10FFFD} A 192.0.2.1`,
      /253 characters/,
    ],
  ])('refuses %s', (_description, text, expectedMessage) => {
    expect(parseLines(text).errors.map(error => error.message)).toEqual([
      expect.stringMatching(expectedMessage),
    ]);
  });
});
