import { OTHER_RECORD_TYPES } from './otherRecordTypes';
import {
  defineField,
  definePresetField,
  type RecordField,
  type RecordTypeDefinition,
} from './recordFields';

export type { RecordField };

const COMMON_RECORD_TYPES: Record<string, RecordTypeDefinition> = {
  A: {
    title: 'IPv4 addresses',
    isProxiable: true,
    fields: [defineField('content', 'IPv4 address', 'ipv4', '203.0.113.7')],
  },
  AAAA: {
    title: 'IPv6 addresses',
    isProxiable: true,
    fields: [defineField('content', 'IPv6 address', 'ipv6', '2001:db8::1')],
  },
  CNAME: {
    title: 'Aliases',
    isProxiable: true,
    fields: [defineField('content', 'Target', 'hostname', 'app.example.net')],
  },
  TXT: {
    title: 'Text',
    fields: [defineField('content', 'Text', 'txt', 'v=spf1 -all')],
  },
  MX: {
    title: 'Mail servers',
    fields: [
      definePresetField('priority', 'Priority', 'uint16', '10'),
      defineField('content', 'Mail server', 'target', 'mx1.example.net'),
    ],
  },
  NS: {
    title: 'Nameservers',
    namePlaceholder: 'subdomain',
    fields: [
      defineField('content', 'Nameserver', 'hostname', 'ns1.example.net'),
    ],
  },
  SRV: {
    title: 'Services',
    namePlaceholder: '_sip._tcp',
    fields: [
      definePresetField('data.priority', 'Priority', 'uint16', '10'),
      definePresetField('data.weight', 'Weight', 'uint16', '0'),
      defineField('data.port', 'Port', 'uint16', '5060'),
      defineField('data.target', 'Target', 'target', 'sip.example.net'),
    ],
  },
  CAA: {
    title: 'Certificate authorities',
    fields: [
      definePresetField('data.flags', 'Flags', 'uint8', '0'),
      {
        ...definePresetField('data.tag', 'Tag', 'keyword', 'issue'),
        placeholder: 'issue, issuewild or iodef',
      },
      defineField('data.value', 'Value', 'quoted', 'letsencrypt.org'),
    ],
  },
};

const RECORD_TYPES = new Map(
  Object.entries({ ...COMMON_RECORD_TYPES, ...OTHER_RECORD_TYPES }),
);

export const COMMON_TYPES = Object.keys(COMMON_RECORD_TYPES);
export const OTHER_TYPES = Object.keys(OTHER_RECORD_TYPES);

/** Returns undefined for a type that the app lists but does not edit. */
export function getRecordType(type: string): RecordTypeDefinition | undefined {
  return RECORD_TYPES.get(type);
}

export function getRecordFields(type: string): RecordField[] {
  return getRecordType(type)?.fields ?? [];
}

export function isProxiableType(type: string): boolean {
  return getRecordType(type)?.isProxiable ?? false;
}
