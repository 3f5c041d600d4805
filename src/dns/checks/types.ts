import type { DnsRecord, RecordChange } from '../types';

export type FindingKind =
  | 'multiple_spf'
  | 'permissive_spf'
  | 'missing_spf'
  | 'missing_dmarc'
  | 'malformed_dmarc'
  | 'mx_alias'
  | 'missing_target'
  | 'cname_loop'
  | 'exposed_origin';

export type DnsFix = { description: string; changes: RecordChange[] };

export type DnsFinding = {
  /** Unique within the zone, and the same on every run. */
  id: string;
  kind: FindingKind;
  /** An error means that something is failing now. A warning is a risk. */
  severity: 'error' | 'warning';
  title: string;
  /** One line below `title`. */
  summary: string;
  explanation: string;
  /** The records of the checked zone that cause the finding. */
  records: DnsRecord[];
  /** Set only where the change cannot interrupt working traffic or mail. */
  fix?: DnsFix;
};

export type ZoneRecords = { name: string; records: DnsRecord[] };
