import type { FieldKind } from './fieldKinds';

export type RecordField = {
  /** `content` and `priority` are top-level properties of a record; `data.x` is a property of its `data`. */
  path: 'content' | 'priority' | `data.${string}`;
  label: string;
  kind: FieldKind;
  placeholder?: string;
  defaultValue?: string;
};

export type RecordTypeDefinition = {
  /** The heading of this type's group in the record list. */
  title: string;
  isProxiable?: boolean;
  /** In zone-file order. */
  fields: RecordField[];
};

const RECORD_TYPES: Record<string, RecordTypeDefinition> = {
  A: {
    title: 'IPv4 addresses',
    isProxiable: true,
    fields: [
      {
        path: 'content',
        label: 'IPv4 address',
        kind: 'ipv4',
        placeholder: '203.0.113.7',
      },
    ],
  },
  AAAA: {
    title: 'IPv6 addresses',
    isProxiable: true,
    fields: [
      {
        path: 'content',
        label: 'IPv6 address',
        kind: 'ipv6',
        placeholder: '2001:db8::1',
      },
    ],
  },
  CNAME: {
    title: 'Aliases',
    isProxiable: true,
    fields: [
      {
        path: 'content',
        label: 'Target',
        kind: 'hostname',
        placeholder: 'app.example.net',
      },
    ],
  },
  TXT: {
    title: 'Text',
    fields: [
      {
        path: 'content',
        label: 'Text',
        kind: 'txt',
        placeholder: 'v=spf1 -all',
      },
    ],
  },
  MX: {
    title: 'Mail servers',
    fields: [
      {
        path: 'priority',
        label: 'Priority',
        kind: 'uint16',
        defaultValue: '10',
      },
      {
        path: 'content',
        label: 'Mail server',
        kind: 'target',
        placeholder: 'mx1.example.net',
      },
    ],
  },
  NS: {
    title: 'Nameservers',
    fields: [
      {
        path: 'content',
        label: 'Nameserver',
        kind: 'hostname',
        placeholder: 'ns1.example.net',
      },
    ],
  },
  SRV: {
    title: 'Services',
    fields: [
      {
        path: 'data.priority',
        label: 'Priority',
        kind: 'uint16',
        defaultValue: '10',
      },
      {
        path: 'data.weight',
        label: 'Weight',
        kind: 'uint16',
        defaultValue: '0',
      },
      { path: 'data.port', label: 'Port', kind: 'uint16', placeholder: '5060' },
      {
        path: 'data.target',
        label: 'Target',
        kind: 'target',
        placeholder: 'sip.example.net',
      },
    ],
  },
  CAA: {
    title: 'Certificate authorities',
    fields: [
      { path: 'data.flags', label: 'Flags', kind: 'uint8', defaultValue: '0' },
      {
        path: 'data.tag',
        label: 'Tag',
        kind: 'keyword',
        defaultValue: 'issue',
        placeholder: 'issue, issuewild or iodef',
      },
      {
        path: 'data.value',
        label: 'Value',
        kind: 'quoted',
        placeholder: 'letsencrypt.org',
      },
    ],
  },
};

export const EDITABLE_TYPES = Object.keys(RECORD_TYPES);

/** Returns undefined for a type that the app lists but does not edit. */
export function getRecordType(type: string): RecordTypeDefinition | undefined {
  return Object.hasOwn(RECORD_TYPES, type) ? RECORD_TYPES[type] : undefined;
}

export function getRecordFields(type: string): RecordField[] {
  return getRecordType(type)?.fields ?? [];
}

export function isProxiableType(type: string): boolean {
  return getRecordType(type)?.isProxiable ?? false;
}
