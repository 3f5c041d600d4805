import fc from 'fast-check';
import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { undoOperation } from '@/dns-changes/undoOperation';
import { getRecordIdentity } from '@/dns/diff';
import { isProxiableType } from '@/dns/recordTypes';
import { buildRecordValue } from '@/dns/recordValues';
import {
  AUTO_TTL,
  type DnsRecord,
  type DnsRecordInput,
  type RecordChange,
} from '@/dns/types';
import { openZone } from '../support/dnsChanges';
import { getFakeZone } from '../support/fakeCloudflare';

const ZONE_NAME = 'northwind.example';
const MAX_RECORD_COUNT = 8;

// Few names and values, so that generated changes often share a name or reuse the value of a deleted record.
const recordArbitrary = fc
  .record({
    label: fc.constantFrom('_a._tcp', '_b._tcp'),
    value: fc.constantFrom(
      buildRecordValue('A', ['192.0.2.1']),
      buildRecordValue('A', ['192.0.2.2']),
      buildRecordValue('AAAA', ['2001:db8::1']),
      buildRecordValue('MX', [0, 'mx.example.net']),
      buildRecordValue('MX', [10, 'mx.example.net']),
      buildRecordValue('TXT', ['say "é"; \\']),
      buildRecordValue('TXT', ['k'.repeat(300)]),
      buildRecordValue('SRV', [0, 5, 5060, 'sip.example.net']),
      buildRecordValue('CAA', [128, 'issue', 'ca.example']),
    ),
    ttl: fc.constantFrom(AUTO_TTL, 300),
    isProxied: fc.boolean(),
    comment: fc.constantFrom('', 'Web server'),
    tags: fc.subarray(['env:production', 'team:web']),
  })
  .map(({ label, value, ttl, isProxied, comment, tags }): DnsRecordInput => {
    const proxied = isProxied && isProxiableType(value.type);
    return {
      ...value,
      name: `${label}.${ZONE_NAME}`,
      ttl: proxied ? AUTO_TTL : ttl,
      proxied,
      comment,
      tags,
      settings: proxied ? { ipv4_only: true } : {},
    };
  });

const editArbitrary = fc.record({
  kind: fc.constantFrom('create', 'update', 'delete'),
  after: recordArbitrary,
});

type Edit = { kind: RecordChange['kind']; after: DnsRecordInput };

/** Pairs each edit with a record, and leaves out an edit that would duplicate a record. */
function buildChanges(records: DnsRecord[], edits: Edit[]): RecordChange[] {
  const identities = new Set(records.map(getRecordIdentity));
  return edits.flatMap(({ kind, after }, index): RecordChange[] => {
    const before = kind === 'create' ? undefined : records[index];
    if (before && kind === 'delete') {
      identities.delete(getRecordIdentity(before));
      return [{ kind, before }];
    }
    const identity = getRecordIdentity(after);
    const keepsIdentity = before && getRecordIdentity(before) === identity;
    if (identities.has(identity) && !keepsIdentity) return [];
    identities.add(identity);
    return [
      before ? { kind: 'update', before, after } : { kind: 'create', after },
    ];
  });
}

/** A restored record has a new id and modification time. */
function indexByIdentity(records: DnsRecord[]) {
  return Object.fromEntries(
    records.map(record => [
      getRecordIdentity(record),
      { ...record, id: undefined, modifiedOn: undefined },
    ]),
  );
}

it('restores the zone when changes are followed by their inverse', async () => {
  const property = fc.asyncProperty(
    fc.uniqueArray(recordArbitrary, {
      selector: getRecordIdentity,
      minLength: 1,
      maxLength: MAX_RECORD_COUNT,
    }),
    fc.array(editArbitrary, { minLength: 1, maxLength: MAX_RECORD_COUNT }),
    async (initialRecords, edits) => {
      getFakeZone(ZONE_NAME).records = [];
      const { runtime, zone, applyChanges } = await openZone(ZONE_NAME, {
        isPro: true,
      });
      const readRecords = () =>
        listDnsRecords(runtime.clients.getClient(zone.credentialId), zone.id);
      await applyChanges(
        ...initialRecords.map(after => ({ kind: 'create' as const, after })),
      );
      const originalRecords = await readRecords();
      const changes = buildChanges(originalRecords, edits);
      fc.pre(changes.length > 0);

      const { operation, outcome } = await applyChanges(...changes);
      await undoOperation(runtime, operation);

      expect(outcome).toMatchObject({ status: 'applied' });
      expect(indexByIdentity(await readRecords())).toEqual(
        indexByIdentity(originalRecords),
      );
    },
  );

  // More runs would exceed the fake's rate limit.
  await fc.assert(property, { seed: 20_270_109, numRuns: 80 });
});
