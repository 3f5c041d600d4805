export const AUTO_TTL = 1;

export type FieldValue = string | number;

/** The writable part of a record. */
export type DnsRecordInput = {
  /** An open string: Cloudflare may list types that the app does not know. */
  type: string;
  /** The lower-case ASCII full name, without a trailing dot. */
  name: string;
  /** Decoded text for TXT. A read-only rendering for types that use `data`. */
  content: string;
  ttl: number;
  proxied: boolean;
  priority?: number;
  data?: Record<string, FieldValue>;
  comment: string;
  tags: string[];
  settings: Record<string, boolean>;
};

export type DnsRecord = DnsRecordInput & {
  id: string;
  zoneId: string;
  modifiedOn: string;
  isReadOnly: boolean;
};

/** `After` is `DnsRecord` once Cloudflare has applied the change and assigned an id. */
export type RecordChange<After extends DnsRecordInput = DnsRecordInput> =
  | { kind: 'create'; before?: undefined; after: After }
  | { kind: 'update'; before: DnsRecord; after: After }
  | { kind: 'delete'; before: DnsRecord; after?: undefined };

/** Identifies a zone and the credential that writes to it. */
export type ZoneReference = {
  credentialId: string;
  id: string;
  name: string;
  isFreePlan: boolean;
};

export type DnsChange = RecordChange & { zone: ZoneReference };
