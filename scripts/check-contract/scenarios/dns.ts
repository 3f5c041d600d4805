import assert from 'node:assert/strict';
import { sendDnsBatch } from '@/cloudflare/dnsBatch';
import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { invertChange } from '@/dns/diff';
import { COMMON_TYPES, OTHER_TYPES } from '@/dns/recordTypes';
import { buildRecordValue } from '@/dns/recordValues';
import {
  AUTO_TTL,
  type DnsRecordInput,
  type FieldValue,
  type RecordChange,
} from '@/dns/types';
import type { ScenarioContext } from './context';

const DIGEST = 'ab'.repeat(32);
const PUBLIC_KEY = Buffer.from(DIGEST, 'hex').toString('base64');

/** The values of each editable type, in the order of its fields. */
const FIELD_VALUES: Record<string, FieldValue[]> = {
  A: ['192.0.2.1'],
  AAAA: ['2001:db8::1'],
  CNAME: ['app.example.net'],
  TXT: ['v=spf1 -all'],
  MX: [0, '.'],
  NS: ['ns1.example.net'],
  SRV: [0, 5, 5060, 'sip.example.net'],
  CAA: [128, 'issue', 'letsencrypt.org'],
  CERT: [1, 0, 0, PUBLIC_KEY],
  DNSKEY: [256, 3, 13, PUBLIC_KEY],
  DS: [2371, 13, 2, DIGEST],
  HTTPS: [1, '.', 'alpn="h3"'],
  NAPTR: [100, 10, 'S', 'SIP+D2U', '', 'sip.example.net'],
  OPENPGPKEY: [PUBLIC_KEY],
  PTR: ['host.example.net'],
  SMIMEA: [3, 1, 1, DIGEST],
  SSHFP: [4, 2, DIGEST],
  SVCB: [1, '.', 'alpn="h3"'],
  TLSA: [3, 1, 1, DIGEST],
  URI: [10, 1, 'ftp://ftp.example.net/'],
};

/** Each edit applies to the zone's first record of that type. */
const EDITS: [string, Partial<DnsRecordInput>][] = [
  ['A', { content: '192.0.2.2', comment: '', tags: [] }],
  ['TXT', { name: 'renamed.northwind.example', ttl: 300 }],
  ['MX', { priority: 5 }],
  ['CAA', { data: { flags: 0, tag: 'issuewild', value: 'pki.goog' } }],
  ['CNAME', { proxied: false, settings: { flatten_cname: true } }],
  ['CNAME', { type: 'A', content: '192.0.2.3' }],
];

async function applyAndUndo(
  { client, zoneId }: ScenarioContext,
  changes: RecordChange[],
): Promise<void> {
  const appliedChanges = await sendDnsBatch(client, zoneId, changes);
  await sendDnsBatch(client, zoneId, appliedChanges.map(invertChange));
}

function buildRecord(type: string): DnsRecordInput {
  const values = FIELD_VALUES[type];
  assert(values, `FIELD_VALUES has no entry for type ${type}`);
  return {
    ...buildRecordValue(type, values),
    name: `_${type.toLowerCase()}._tcp.northwind.example`,
    ttl: AUTO_TTL,
    proxied: false,
    comment: '',
    tags: [],
    settings: {},
  };
}

async function readRecordsByName({
  client,
  zoneId,
}: ScenarioContext): Promise<void> {
  await listDnsRecords(client, zoneId, { name: 'www.northwind.example' });
}

async function createEveryRecordType(context: ScenarioContext): Promise<void> {
  const records = [...COMMON_TYPES, ...OTHER_TYPES].map(buildRecord);
  await applyAndUndo(
    context,
    records.map(after => ({ kind: 'create', after })),
  );
}

async function editRecords(context: ScenarioContext): Promise<void> {
  const records = await listDnsRecords(context.client, context.zoneId);
  for (const [type, edit] of EDITS) {
    const before = records.find(record => record.type === type);
    assert(before, `The zone needs a record of type ${type}`);
    await applyAndUndo(context, [
      { kind: 'update', before, after: { ...before, ...edit } },
    ]);
  }
}

export const DNS_SCENARIOS = [
  readRecordsByName,
  createEveryRecordType,
  editRecords,
];
