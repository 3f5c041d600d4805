import { normalizeIpv6Address } from './addresses';
import { normalizeFieldValue, type FieldKind } from './fieldKinds';
import { getRecordFields, type RecordField } from './recordTypes';
import { buildRecordValue, getFieldValue } from './recordValues';
import {
  getSpfHostname,
  isSpfRecord,
  parseSpfTerms,
  type SpfTerm,
} from './spf';
import type { DnsRecordInput } from './types';

const TARGET_FIELD_KINDS: FieldKind[] = ['ipv4', 'ipv6', 'hostname', 'target'];

function getFieldTarget(
  record: DnsRecordInput,
  field: RecordField,
): string | undefined {
  if (!TARGET_FIELD_KINDS.includes(field.kind)) return undefined;
  return String(normalizeFieldValue(field.kind, getFieldValue(record, field)));
}

/** A range, such as `ip4:192.0.2.0/24`, has no single target. */
function getSpfTarget(term: SpfTerm): string | undefined {
  if (term.name !== 'ip4' && term.name !== 'ip6') return getSpfHostname(term);
  const hostSuffix = term.name === 'ip4' ? '/32' : '/128';
  return term.cidrSuffix === '' || term.cidrSuffix === hostSuffix
    ? normalizeIpv6Address(term.value)
    : undefined;
}

/** Returns the normalized addresses and hostnames that `record` points to. */
export function getRecordTargets(record: DnsRecordInput): string[] {
  const targets = isSpfRecord(record)
    ? parseSpfTerms(record.content).map(getSpfTarget)
    : getRecordFields(record.type).map(field => getFieldTarget(record, field));
  return targets.filter(target => target !== undefined);
}

/** Keeps the spelling and spacing of every other term. A term is removed when its replacement is already present. */
function replaceSpfTarget(
  content: string,
  oldTarget: string,
  newTarget: string,
): string {
  const terms = parseSpfTerms(content);
  return content.replace(
    /(\s+)(\S+)/g,
    (match, spacing: string, text: string) => {
      const term = terms.find(candidate => candidate.text === text);
      if (!term || getSpfTarget(term) !== oldTarget) return match;

      const isDuplicate = terms.some(
        other =>
          getSpfTarget(other) === newTarget &&
          other.qualifier === term.qualifier &&
          other.name === term.name &&
          other.cidrSuffix === term.cidrSuffix,
      );
      if (isDuplicate) return '';
      const prefix = text.slice(0, -(term.value + term.cidrSuffix).length);
      return spacing + prefix + newTarget + term.cidrSuffix;
    },
  );
}

/** Returns `record` pointing to `newTarget` wherever it pointed to `oldTarget`. Both must be normalized. */
export function replaceRecordTarget(
  record: DnsRecordInput,
  oldTarget: string,
  newTarget: string,
): DnsRecordInput {
  if (isSpfRecord(record))
    return {
      ...record,
      content: replaceSpfTarget(record.content, oldTarget, newTarget),
    };
  const values = getRecordFields(record.type).map(field =>
    getFieldTarget(record, field) === oldTarget
      ? newTarget
      : getFieldValue(record, field),
  );
  return { ...record, ...buildRecordValue(record.type, values) };
}
