import { parseSpfTerms, type SpfTerm } from '../spf';
import {
  AUTO_TTL,
  type DnsRecord,
  type DnsRecordInput,
  type RecordChange,
} from '../types';
import type { DnsFix } from './types';

// RFC 7208 makes a policy with more lookups an error.
const MAX_SPF_LOOKUPS = 10;
const LOOKUP_MECHANISMS = ['include', 'a', 'mx', 'ptr', 'exists'];
const SENDER_MECHANISMS = [...LOOKUP_MECHANISMS, 'ip4', 'ip6'];
const QUALIFIERS_BY_STRICTNESS = ['+', '?', '~', '-'];

export function buildTxtCreation(name: string, content: string): RecordChange {
  return {
    kind: 'create',
    after: {
      type: 'TXT',
      name,
      content,
      ttl: AUTO_TTL,
      proxied: false,
      comment: '',
      tags: [],
      settings: {},
    },
  };
}

export function buildUpdate(
  before: DnsRecord,
  edits: Partial<DnsRecordInput>,
): RecordChange {
  return { kind: 'update', before, after: { ...before, ...edits } };
}

/** Splits a policy at its first `all`, after which receivers evaluate nothing. A policy without one ends as `?all`. */
export function splitSpfPolicy(record: DnsRecord): {
  terms: SpfTerm[];
  finalQualifier: string;
} {
  const terms = parseSpfTerms(record.content);
  const allTerm = terms.find(term => term.name === 'all');
  return allTerm
    ? {
        terms: terms.slice(0, terms.indexOf(allTerm)),
        finalQualifier: allTerm.qualifier,
      }
    : { terms, finalQualifier: '?' };
}

/** Returns undefined when the order of terms matters, or when the merged policy would need too many lookups. */
export function buildSpfMerge(records: DnsRecord[]): DnsFix | undefined {
  const [keptRecord, ...otherRecords] = records;
  const policies = records.map(splitSpfPolicy);
  const termsByKey = new Map(
    policies
      .flatMap(policy => policy.terms)
      .map(term => [term.text.toLowerCase().replace(/^\+/, ''), term]),
  );
  const terms = [...termsByKey.values()];
  const qualifier = QUALIFIERS_BY_STRICTNESS.find(candidate =>
    policies.some(policy => policy.finalQualifier === candidate),
  );

  const isMergeable =
    qualifier !== '+' &&
    terms.every(
      term => term.qualifier === '+' && SENDER_MECHANISMS.includes(term.name),
    ) &&
    terms.filter(term => LOOKUP_MECHANISMS.includes(term.name)).length <=
      MAX_SPF_LOOKUPS;
  if (!keptRecord || !isMergeable) return undefined;

  const content = [
    'v=spf1',
    ...terms.map(term => term.text),
    `${qualifier}all`,
  ].join(' ');
  return {
    description:
      'Merge them into one record that allows every sender they list.',
    changes: [
      ...otherRecords.map((before): RecordChange => ({
        kind: 'delete',
        before,
      })),
      buildUpdate(keptRecord, { content }),
    ],
  };
}

/** Returns undefined when the policy lists no sender, since all of the domain's mail would then fail. */
export function buildSpfRestriction(record: DnsRecord): DnsFix | undefined {
  if (
    !splitSpfPolicy(record).terms.some(term =>
      SENDER_MECHANISMS.includes(term.name),
    )
  )
    return undefined;
  return {
    description:
      'End the record with ~all. Listed senders still pass, so check that all of yours are listed.',
    changes: [
      buildUpdate(record, {
        content: record.content.replace(/\s\+?all(?=\s|$)/i, ' ~all'),
      }),
    ],
  };
}
