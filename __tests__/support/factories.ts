import type { DnsRecord } from '@/dns/types';

let nextRecordId = 1;

export function buildDnsRecord(overrides: Partial<DnsRecord> = {}): DnsRecord {
  return {
    id: `record-${nextRecordId++}`,
    zoneId: 'zone-1',
    type: 'A',
    name: 'www.example.com',
    content: '203.0.113.7',
    ttl: 1,
    proxied: false,
    comment: '',
    tags: [],
    settings: {},
    modifiedOn: '2027-01-02T03:04:05Z',
    isReadOnly: false,
    ...overrides,
  };
}
