import type { DnsRecord } from '@/dns/types';
import { parseZoneFile } from '@/dns/zone-file/parseZoneFile';
import { planImport } from '@/dns/zone-file/planImport';
import { buildDnsRecord } from '../support/factories';

const ATTRIBUTES = {
  proxied: true,
  ttl: 1,
  comment: 'Web server',
  tags: ['env:live'],
};

function planText(
  text: string,
  records: DnsRecord[],
  { deletesAbsent = false, planName = 'Pro' } = {},
) {
  const zone = {
    name: 'example.com',
    planName,
    isFreePlan: planName === 'Free',
  };
  return planImport(parseZoneFile(text, zone.name), records, zone, {
    deletesAbsent,
  });
}

describe('an existing record', () => {
  it('is unchanged by a line that omits its proxy status, comment and tags', () => {
    const record = buildDnsRecord(ATTRIBUTES);

    expect(planText('www 3600 A 203.0.113.7', [record])).toMatchObject({
      changes: [],
      unchanged: [record],
    });
  });

  it('keeps those attributes when its address changes', () => {
    expect(
      planText('www 3600 A 192.0.2.1', [buildDnsRecord(ATTRIBUTES)]).changes,
    ).toMatchObject([
      { kind: 'update', after: { content: '192.0.2.1', ...ATTRIBUTES } },
    ]);
  });

  it('keeps those attributes when a record of another type replaces it', () => {
    expect(
      planText('www CNAME app.example.net.', [buildDnsRecord(ATTRIBUTES)], {
        deletesAbsent: true,
      }).changes,
    ).toMatchObject([
      { kind: 'update', after: { type: 'CNAME', ...ATTRIBUTES } },
    ]);
  });

  it('keeps its TTL when the file states none', () => {
    expect(
      planText('www A 203.0.113.7', [buildDnsRecord({ ttl: 300 })]).changes,
    ).toEqual([]);
  });

  it('loses the proxy when the file says so', () => {
    expect(
      planText('www 300 A 203.0.113.7 ; cf_tags=cf-proxied:false', [
        buildDnsRecord(ATTRIBUTES),
      ]).changes,
    ).toMatchObject([{ after: { ...ATTRIBUTES, proxied: false, ttl: 300 } }]);
  });

  it('has only those tags replaced that the file names', () => {
    const record = buildDnsRecord({ tags: ['team:web', 'env:live'] });

    expect(
      planText('www A 203.0.113.7 ; cf_tags=env:test', [record]).changes,
    ).toMatchObject([{ after: { tags: ['team:web', 'env:test'] } }]);
  });

  it.each([
    ['"v=spf1 mx -all"', 'update'],
    ['"site-verification=1"', 'create'],
  ])(
    'with an SPF policy meets the text %s as a change of kind %s',
    (text, expectedKind) => {
      const record = buildDnsRecord({ type: 'TXT', content: 'v=spf1 -all' });

      expect(planText(`www TXT ${text}`, [record]).changes).toMatchObject([
        { kind: expectedKind },
      ]);
    },
  );

  it('is not changed when it is managed', () => {
    expect(
      planText('www 300 A 203.0.113.7\nwww A 192.0.2.1', [
        buildDnsRecord({ isReadOnly: true }),
      ]),
    ).toMatchObject({
      changes: [],
      skipped: [{ lineNumber: 1 }, { lineNumber: 2 }],
    });
  });
});

describe('a new record', () => {
  it('is proxied when its name already is', () => {
    expect(
      planText('www AAAA 2001:db8::1', [buildDnsRecord(ATTRIBUTES)]).changes,
    ).toMatchObject([{ kind: 'create', after: { proxied: true } }]);
  });

  it('is skipped when it repeats an earlier line', () => {
    expect(planText('www A 192.0.2.1\nWWW a 192.0.2.1', [])).toMatchObject({
      changes: [{ kind: 'create' }],
      skipped: [{ lineNumber: 2, message: 'Line 1 has the same record.' }],
    });
  });

  it.each(['www CNAME app.example.net.', 'www NS ns1.example.net.'])(
    '%j is skipped beside an existing A record',
    text => {
      expect(planText(text, [buildDnsRecord()])).toMatchObject({
        changes: [],
        skipped: [{ message: expect.stringMatching(/can’t share its name/) }],
      });
    },
  );

  it.each([
    ['www 2d A 192.0.2.1', { ttl: 86_400 }],
    ['www 30 A 192.0.2.1', { ttl: 60 }],
    ['www A 192.0.2.1 ; cf_tags=env:live', { tags: [] }],
    [
      'www CNAME app ; cf_tags=cf-flatten-cname',
      { settings: { flatten_cname: false } },
    ],
    [`www A 192.0.2.1 ; ${'a'.repeat(101)}`, { comment: 'a'.repeat(100) }],
  ])('%j is fitted to the Free plan with a note', (text, expectedRecord) => {
    expect(planText(text, [], { planName: 'Free' })).toMatchObject({
      changes: [{ after: expectedRecord }],
      adjusted: [{ lineNumber: 1 }],
    });
  });

  it('may have a TTL of 30 on the Enterprise plan', () => {
    expect(
      planText('www 30 A 192.0.2.1', [], { planName: 'Enterprise' }).changes,
    ).toMatchObject([{ after: { ttl: 30 } }]);
  });
});

describe('a record that the file lacks', () => {
  it('is kept by default', () => {
    const record = buildDnsRecord();

    expect(planText('api A 192.0.2.1', [record])).toMatchObject({
      changes: [{ kind: 'create' }],
      absent: [record],
    });
  });

  it('is deleted with deletesAbsent', () => {
    const record = buildDnsRecord();

    expect(
      planText('api A 192.0.2.1', [record], { deletesAbsent: true }).changes,
    ).toContainEqual({ kind: 'delete', before: record });
  });

  it.each(['www A 203.0.113.', 'w ww A 203.0.113.7', '$INCLUDE web.zone'])(
    'is not offered for deletion when the line %j fails',
    line => {
      expect(
        planText(`api A 192.0.2.1\n${line}`, [buildDnsRecord()], {
          deletesAbsent: true,
        }),
      ).toMatchObject({ changes: [{ kind: 'create' }], absent: [] });
    },
  );

  it('is not deleted by a file without records', () => {
    expect(
      planText('; nothing', [buildDnsRecord()], { deletesAbsent: true })
        .changes,
    ).toEqual([]);
  });

  it.each([
    ['managed', { isReadOnly: true }],
    ['an apex nameserver', { type: 'NS', name: 'example.com' }],
    ['of an unknown type', { type: 'FUTURE' }],
  ])('is not deleted when it is %s', (_description, overrides) => {
    expect(
      planText('api A 192.0.2.1', [buildDnsRecord(overrides)], {
        deletesAbsent: true,
      }).changes,
    ).toMatchObject([{ kind: 'create' }]);
  });
});
