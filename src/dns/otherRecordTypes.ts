import {
  defineField,
  definePresetField,
  type RecordTypeDefinition,
} from './recordFields';

const SERVICE_BINDING_FIELDS = [
  definePresetField('data.priority', 'Priority', 'uint16', '1'),
  definePresetField('data.target', 'Target', 'target', '.'),
  defineField('data.value', 'Parameters', 'parameters', 'alpn="h3,h2"'),
];

const CERTIFICATE_ASSOCIATION_FIELDS = [
  definePresetField('data.usage', 'Usage', 'uint8', '3'),
  definePresetField('data.selector', 'Selector', 'uint8', '1'),
  definePresetField('data.matching_type', 'Match type', 'uint8', '1'),
  defineField('data.certificate', 'Certificate data', 'hex', 'Hexadecimal'),
];

/** The types that the editor offers behind "More". */
export const OTHER_RECORD_TYPES: Record<string, RecordTypeDefinition> = {
  CERT: {
    title: 'Certificates',
    fields: [
      definePresetField('data.type', 'Format', 'uint16', '1'),
      definePresetField('data.key_tag', 'Key tag', 'uint16', '0'),
      definePresetField('data.algorithm', 'Algorithm', 'uint8', '0'),
      defineField('data.certificate', 'Certificate', 'base64', 'Base64'),
    ],
  },
  DNSKEY: {
    title: 'DNSSEC keys',
    fields: [
      definePresetField('data.flags', 'Flags', 'uint16', '256'),
      definePresetField('data.protocol', 'Protocol', 'uint8', '3'),
      definePresetField('data.algorithm', 'Algorithm', 'uint8', '13'),
      defineField('data.public_key', 'Public key', 'base64', 'Base64'),
    ],
  },
  DS: {
    title: 'DNSSEC delegations',
    namePlaceholder: 'subdomain',
    fields: [
      defineField('data.key_tag', 'Key tag', 'uint16', '2371'),
      definePresetField('data.algorithm', 'Algorithm', 'uint8', '13'),
      definePresetField('data.digest_type', 'Digest type', 'uint8', '2'),
      defineField('data.digest', 'Digest', 'hex', 'Hexadecimal'),
    ],
  },
  HTTPS: { title: 'HTTPS endpoints', fields: SERVICE_BINDING_FIELDS },
  NAPTR: {
    title: 'Rewrite rules',
    fields: [
      definePresetField('data.order', 'Order', 'uint16', '100'),
      definePresetField('data.preference', 'Preference', 'uint16', '10'),
      defineField('data.flags', 'Flags', 'quoted', 'S'),
      defineField('data.service', 'Service', 'quoted', 'SIP+D2U'),
      defineField('data.regex', 'Regular expression', 'quoted', 'Optional'),
      definePresetField('data.replacement', 'Replacement', 'target', '.'),
    ],
  },
  OPENPGPKEY: {
    title: 'OpenPGP keys',
    namePlaceholder: 'hash._openpgpkey',
    fields: [defineField('content', 'Public key', 'base64', 'Base64')],
  },
  PTR: {
    title: 'Reverse lookups',
    namePlaceholder: '7',
    fields: [
      defineField('content', 'Hostname', 'hostname', 'host.example.net'),
    ],
  },
  SMIMEA: {
    title: 'S/MIME certificates',
    namePlaceholder: 'hash._smimecert',
    fields: CERTIFICATE_ASSOCIATION_FIELDS,
  },
  SSHFP: {
    title: 'SSH fingerprints',
    fields: [
      definePresetField('data.algorithm', 'Algorithm', 'uint8', '4'),
      definePresetField('data.type', 'Hash type', 'uint8', '2'),
      defineField('data.fingerprint', 'Fingerprint', 'hex', 'Hexadecimal'),
    ],
  },
  SVCB: {
    title: 'Service endpoints',
    namePlaceholder: '_dns',
    fields: SERVICE_BINDING_FIELDS,
  },
  TLSA: {
    title: 'TLS certificate pins',
    namePlaceholder: '_25._tcp.mail',
    fields: CERTIFICATE_ASSOCIATION_FIELDS,
  },
  URI: {
    title: 'Service links',
    namePlaceholder: '_ftp._tcp',
    fields: [
      definePresetField('priority', 'Priority', 'uint16', '10'),
      definePresetField('data.weight', 'Weight', 'uint16', '1'),
      defineField('data.target', 'Target', 'uri', 'ftp://ftp.example.net/'),
    ],
  },
};
