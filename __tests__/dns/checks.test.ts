import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { listZones } from '@/cloudflare/zones';
import { checkZone, findTargetZones } from '@/dns/checks/checkZone';
import { mergeChanges } from '@/dns/diff';
import { parseZoneFile } from '@/dns/zone-file/parseZoneFile';
import { buildDnsRecord } from '../support/factories';
import { createTestClient } from '../support/fakeCloudflare';

const DMARC = '_dmarc TXT "v=DMARC1; p=reject"';
const SPF = '@ TXT "v=spf1 mx -all"';
const MX = '@ MX 10 mx.mail.example.';
const PROXIED_APEX = '@ A 203.0.113.7 ; cf_tags=cf-proxied:true';

function buildZone(lines: string[], name = 'example.com') {
  const { records, errors } = parseZoneFile(lines.join('\n'), name);
  if (errors.length > 0)
    throw new Error(`Invalid lines: ${JSON.stringify(errors)}`);
  return { name, records: records.map(record => buildDnsRecord(record)) };
}

/** `relatedLines` are the records of example.net, which the user also holds. */
function checkLines(lines: string[], relatedLines?: string[]) {
  const relatedZones = relatedLines
    ? [buildZone(relatedLines, 'example.net')]
    : [];
  return checkZone(buildZone(lines).records, 'example.com', relatedZones);
}

it('finds only the missing DMARC record of northwind.example in the agency’s zones', async () => {
  const client = createTestClient();
  const zones = await listZones(client);

  const findings = await Promise.all(
    zones.map(async ({ id, name }) =>
      checkZone(await listDnsRecords(client, id), name).map(
        ({ kind }) => `${name} ${kind}`,
      ),
    ),
  );

  expect(findings.flat()).toEqual(['northwind.example missing_dmarc']);
});

it.each([
  ['an empty zone', []],
  ['a zone without mail', [PROXIED_APEX]],
  [
    'a DMARC policy behind a CNAME',
    [MX, SPF, '_dmarc CNAME policy.mail.example.'],
  ],
  [
    'a DMARC record with every setting',
    [
      '_dmarc TXT "v=DMARC1;P=Reject; sp=none; pct=50; adkim=s; fo=1; rua=mailto:a@example.com, mailto:b@example.com;"',
    ],
  ],
  [
    'an SPF include whose name contains “all”',
    [DMARC, '@ TXT "v=spf1 include:all.mail.example ~all"'],
  ],
  ['a target outside the user’s zones', ['www CNAME gone.example.org.']],
  [
    'a target that a wildcard answers',
    ['www CNAME a.b.dev', '*.dev A 192.0.2.1'],
  ],
  [
    'a target below a delegation',
    ['www CNAME app.lab', 'lab NS ns1.example.org.'],
  ],
  ['a null MX', [DMARC, SPF, '@ MX 0 .']],
  [
    'an MX that points to the flattened apex',
    [DMARC, SPF, '@ MX 10 @', '@ CNAME host.example.org.'],
  ],
  [
    'two aliases of one alias',
    ['a CNAME c', 'b CNAME c', 'c CNAME app.example.org.'],
  ],
])('has no finding for %s', (_description, lines) => {
  expect(checkLines(lines)).toEqual([]);
});

describe.each([
  [
    'multiple_spf',
    [DMARC, SPF, '@ TXT "V=SPF1 +MX ip4:192.0.2.1 ~all"'],
    { content: 'v=spf1 +MX ip4:192.0.2.1 ~all' },
  ],
  [
    'permissive_spf',
    [DMARC, '@ TXT "v=spf1 mx +all"'],
    { content: 'v=spf1 mx ~all' },
  ],
  [
    'permissive_spf',
    [DMARC, '@ TXT "v=spf1 mx ALL"'],
    { content: 'v=spf1 mx ~all' },
  ],
  ['missing_spf', [DMARC, MX], { content: 'v=spf1 mx ?all' }],
  ['missing_spf', [DMARC, '@ MX 0 .'], { content: 'v=spf1 -all' }],
  [
    'missing_dmarc',
    [MX, SPF],
    { name: '_dmarc.example.com', content: 'v=DMARC1; p=none' },
  ],
  [
    'mx_alias',
    [DMARC, SPF, '@ MX 10 mail', 'mail CNAME mx.mail.example.'],
    { content: 'mx.mail.example', priority: 10 },
  ],
  [
    'exposed_origin',
    [PROXIED_APEX, 'www 300 A 203.0.113.7'],
    { proxied: true, ttl: 1 },
  ],
])('%s in %j', (kind, lines, expectedRecord) => {
  it('has a prefilled fix', () => {
    const findings = checkLines(lines);

    expect(findings).toMatchObject([{ kind }]);
    expect(findings[0]?.fix?.changes.at(-1)?.after).toMatchObject(
      expectedRecord,
    );
  });

  it('is resolved by its fix', () => {
    const { records } = buildZone(lines);
    const changes = checkZone(records, 'example.com').flatMap(
      finding => finding.fix?.changes ?? [],
    );

    const fixedRecords = mergeChanges(
      records,
      changes.map(change =>
        change.kind === 'delete'
          ? change
          : { ...change, after: buildDnsRecord(change.after) },
      ),
    );

    expect(checkZone(fixedRecords, 'example.com')).toEqual([]);
  });
});

it.each([
  ['multiple_spf', [DMARC, SPF, '@ TXT "v=spf1 redirect=spf.mail.example"']],
  ['multiple_spf', [DMARC, SPF, '@ TXT "v=spf1 -ip4:192.0.2.1 a -all"']],
  [
    'multiple_spf',
    [
      DMARC,
      SPF,
      `@ TXT "v=spf1 ${Array.from('0123456789', digit => `a:${digit}.example`).join(' ')} -all"`,
    ],
  ],
  ['permissive_spf', [DMARC, '@ TXT "v=spf1 +all"']],
  [
    'mx_alias',
    [
      DMARC,
      SPF,
      '@ MX 10 mail',
      'mail CNAME origin.example.org. ; cf_tags=cf-proxied:true',
    ],
  ],
  ['missing_target', ['www CNAME gone']],
  ['missing_target', [DMARC, SPF, '@ MX 10 mail', 'mail TXT "no address"']],
  ['missing_target', ['_sip._tcp SRV 0 5 5060 gone']],
  ['missing_target', [DMARC, '@ TXT "v=spf1 include:_spf.example.com -all"']],
  ['cname_loop', ['entry CNAME a', 'a CNAME b', 'b CNAME a']],
  ['cname_loop', ['a CNAME a']],
  ['exposed_origin', [PROXIED_APEX, 'ssh A 203.0.113.7']],
])('reports %s in %j without a fix, since none is safe', (kind, lines) => {
  expect(checkLines(lines).map(finding => [finding.kind, finding.fix])).toEqual(
    [[kind, undefined]],
  );
});

it.each([
  [['v=dmarc1; p=none'], /must start with/],
  [['v=DMARC1 p=none'], /must start with/],
  [['v=DMARC1; rua=mailto:dmarc@example.com'], /no policy/],
  [['v=DMARC1; p=block'], /none, quarantine or reject/],
  [['v=DMARC1; p=none; rua=dmarc@example.com'], /mailto:/],
  [['v=DMARC1; p=none', 'v=DMARC1; p=reject'], /only one/],
])(
  'explains what is wrong with the DMARC records %j',
  (texts, expectedExplanation) => {
    expect(checkLines(texts.map(text => `_dmarc TXT "${text}"`))).toMatchObject(
      [
        {
          kind: 'malformed_dmarc',
          explanation: expect.stringMatching(expectedExplanation),
        },
      ],
    );
  },
);

it('offers no fix that would change a managed record', () => {
  const records = buildZone([DMARC, '@ TXT "v=spf1 mx +all"']).records.map(
    record => ({ ...record, isReadOnly: true }),
  );

  expect(checkZone(records, 'example.com').map(finding => finding.fix)).toEqual(
    [undefined],
  );
});

it('finds a target that is missing from another zone', () => {
  expect(
    checkLines(['www CNAME gone.example.net.'], ['app A 192.0.2.1']),
  ).toMatchObject([{ kind: 'missing_target' }]);
});

it('finds a CNAME loop through another zone', () => {
  expect(
    checkLines(['www CNAME app.example.net.'], ['app CNAME www.example.com.']),
  ).toMatchObject([
    { kind: 'cname_loop', records: [{ name: 'www.example.com' }] },
  ]);
});

it('selects only the most specific zone of each target', () => {
  const zones = [
    { name: 'example.net' },
    { name: 'eu.example.net' },
    { name: 'example.org' },
  ];

  expect(
    findTargetZones(
      buildZone(['www CNAME app.eu.example.net.']).records,
      zones,
    ),
  ).toEqual([{ name: 'eu.example.net' }]);
});
