import type { DnsRecordInput } from '../types';

/** The first line of an entry. `lineNumber` starts at 1. */
export type SourceLine = { lineNumber: number; text: string };

export type LineMessage = SourceLine & { message: string };

/** A parsed record. Where the file states no TTL or proxy status, `record` holds the default. */
export type RecordLine = {
  source: SourceLine;
  record: DnsRecordInput;
  hasTtl: boolean;
  hasProxyStatus: boolean;
};

export type ParsedZoneFile = {
  records: DnsRecordInput[];
  /** Follows the order of `records`. */
  recordLines: RecordLine[];
  errors: LineMessage[];
  /** Valid entries that have no use at Cloudflare, such as SOA. */
  skipped: LineMessage[];
  /** Records whose target has several labels and no trailing dot, so that it may be meant as a full name. */
  ambiguousTargets: LineMessage[];
};
