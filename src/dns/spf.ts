import type { DnsRecordInput } from './types';

const SPF_VERSION = /^v=spf1(?:\s|$)/i;
const TERM_SYNTAX = /^([+\-~?]?)([^:=/]*)[:=]?([^/]*)(.*)$/;
const HOSTNAME_TERMS = [
  'include',
  'a',
  'mx',
  'ptr',
  'exists',
  'redirect',
  'exp',
];

/** A mechanism or modifier of RFC 7208, such as `-all`, `ip4:192.0.2.0/24` or `redirect=example.net`. */
export type SpfTerm = {
  /** The term as written. */
  text: string;
  /** `+`, `-`, `~` or `?`. It is `+` when omitted. */
  qualifier: string;
  /** Lower case: `all`, `ip4`, `include`, `redirect`. */
  name: string;
  /** The address or domain as written, without `cidrSuffix`. Empty when the term has none. */
  value: string;
  /** `/24`, or empty. */
  cidrSuffix: string;
};

export function isSpfRecord(
  record: Pick<DnsRecordInput, 'type' | 'content'>,
): boolean {
  return record.type === 'TXT' && SPF_VERSION.test(record.content);
}

function parseSpfTerm(text: string): SpfTerm {
  const [, qualifier, name = '', value = '', cidrSuffix = ''] =
    TERM_SYNTAX.exec(text) ?? [];
  return {
    text,
    qualifier: qualifier || '+',
    name: name.toLowerCase(),
    value,
    cidrSuffix,
  };
}

/** Returns the terms that follow `v=spf1` in the `content` of an SPF record. */
export function parseSpfTerms(content: string): SpfTerm[] {
  return content.trim().split(/\s+/).slice(1).map(parseSpfTerm);
}

/** Returns the normalized hostname that `term` refers to. A domain with a macro names no single host. */
export function getSpfHostname({ name, value }: SpfTerm): string | undefined {
  if (!HOSTNAME_TERMS.includes(name) || value === '' || value.includes('%'))
    return undefined;
  return value.toLowerCase().replace(/\.$/, '');
}
