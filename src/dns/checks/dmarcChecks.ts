import { groupBy } from '@/lib/collections';
import { isSpfRecord } from '../spf';
import type { DnsRecord } from '../types';
import { describeMail } from './describeMail';
import { buildTxtCreation } from './fixes';
import type { DnsFinding } from './types';
import type { ZoneIndex } from './zoneIndex';

const DMARC_PREFIX = '_dmarc.';
// RFC 7489 makes only the version's value case-sensitive.
const DMARC_VERSION = /^[vV]\s*=\s*DMARC1\s*(?:;|$)/;
const TAG_SYNTAX = /^([a-z]+)\s*=\s*(.*)$/i;

const POLICY_RULE = {
  pattern: /^(?:none|quarantine|reject)$/i,
  expected: 'none, quarantine or reject',
};
const ALIGNMENT_RULE = { pattern: /^[rs]$/i, expected: 'r or s' };
const REPORT_RULE = {
  pattern: /^[a-z]+:[^\s,]+(?:\s*,\s*[a-z]+:[^\s,]+)*$/i,
  expected: 'addresses that each start with mailto:',
};

const TAG_RULES = new Map([
  ['p', POLICY_RULE],
  ['sp', POLICY_RULE],
  ['adkim', ALIGNMENT_RULE],
  ['aspf', ALIGNMENT_RULE],
  ['pct', { pattern: /^(?:100|\d\d?)$/, expected: 'a number from 0 to 100' }],
  ['rua', REPORT_RULE],
  ['ruf', REPORT_RULE],
]);

function findPolicyError(content: string): string | undefined {
  const tags = content
    .split(';')
    .map(tag => tag.trim())
    .filter(tag => tag !== '');
  for (const tag of tags) {
    const [, name, value = ''] = TAG_SYNTAX.exec(tag) ?? [];
    if (name === undefined)
      return `“${tag}” isn’t a setting of the form name=value.`;
    const rule = TAG_RULES.get(name.toLowerCase());
    if (rule && !rule.pattern.test(value))
      return `“${name}” must be ${rule.expected}, but it is “${value}”.`;
  }
  return tags.some(tag => /^p\s*=/i.test(tag))
    ? undefined
    : 'The record has no policy, such as p=none.';
}

function findDmarcError(txtRecords: DnsRecord[]): string | undefined {
  const [record, ...otherRecords] = txtRecords.filter(({ content }) =>
    DMARC_VERSION.test(content),
  );
  if (!record) return 'The record must start with exactly “v=DMARC1;”.';
  return otherRecords.length > 0
    ? 'A name can have only one DMARC record.'
    : findPolicyError(record.content);
}

/** Offers no fix: repairing the record could activate a `p=reject` that has never been in force. */
export function findMalformedDmarc(zone: ZoneIndex): DnsFinding[] {
  const dmarcRecords = zone
    .getRecordsOfType('TXT')
    .filter(record => record.name.startsWith(DMARC_PREFIX));
  return Array.from(groupBy(dmarcRecords, record => record.name)).flatMap(
    ([name, txtRecords]): DnsFinding | [] => {
      const error = findDmarcError(txtRecords);
      if (!error) return [];
      return {
        id: `malformed_dmarc:${name}`,
        kind: 'malformed_dmarc',
        severity: 'error',
        title: 'DMARC record isn’t valid',
        summary: `${describeMail(name.slice(DMARC_PREFIX.length), zone.name)} can be spoofed`,
        explanation: `${error} Until this is corrected, receivers may ignore your DMARC policy or send you no reports.`,
        records: txtRecords,
      };
    },
  );
}

export function findMissingDmarc(zone: ZoneIndex): DnsFinding[] {
  // A CNAME or delegation hands the policy to a DMARC service.
  const hasPolicy = (name: string): boolean =>
    zone.hasRecord(DMARC_PREFIX + name, ['TXT', 'CNAME', 'NS']);
  const hasUnprotectedMail =
    !hasPolicy(zone.name) &&
    zone.records.some(
      record =>
        (record.type === 'MX' || isSpfRecord(record)) &&
        !hasPolicy(record.name),
    );
  if (!hasUnprotectedMail) return [];

  return [
    {
      id: 'missing_dmarc',
      kind: 'missing_dmarc',
      severity: 'warning',
      title: 'No DMARC record',
      summary: 'Your mail can be spoofed',
      explanation:
        'DMARC tells receivers what to do with mail that claims to be yours but fails their checks. Large mail providers may refuse bulk mail from a domain without it.',
      records: [],
      fix: {
        description:
          'Start with a policy that blocks nothing. Once all your mail passes SPF or DKIM, change p=none to p=reject.',
        changes: [
          buildTxtCreation(DMARC_PREFIX + zone.name, 'v=DMARC1; p=none'),
        ],
      },
    },
  ];
}
