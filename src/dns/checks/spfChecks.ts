import { groupBy } from '@/lib/collections';
import { isSpfRecord } from '../spf';
import type { DnsRecord } from '../types';
import { describeMail } from './describeMail';
import {
  buildSpfMerge,
  buildSpfRestriction,
  buildTxtCreation,
  splitSpfPolicy,
} from './fixes';
import type { DnsFinding, DnsFix } from './types';
import type { ZoneIndex } from './zoneIndex';

export function findMultipleSpf(zone: ZoneIndex): DnsFinding[] {
  const spfRecordsByName = groupBy(
    zone.getRecordsOfType('TXT').filter(isSpfRecord),
    record => record.name,
  );
  return Array.from(spfRecordsByName).flatMap(
    ([name, spfRecords]): DnsFinding | [] => {
      if (spfRecords.length < 2) return [];
      return {
        id: `multiple_spf:${name}`,
        kind: 'multiple_spf',
        severity: 'error',
        title: 'Several SPF records',
        summary: `${describeMail(name, zone.name)} may bounce`,
        explanation:
          'SPF lists the servers that may send your mail. A name can have only one SPF record. With more, receivers use none of them, and may reject your mail or mark it as spam.',
        records: spfRecords,
        fix: buildSpfMerge(spfRecords),
      };
    },
  );
}

export function findPermissiveSpf(zone: ZoneIndex): DnsFinding[] {
  return zone
    .getRecordsOfType('TXT')
    .filter(
      record =>
        isSpfRecord(record) && splitSpfPolicy(record).finalQualifier === '+',
    )
    .map(record => ({
      id: `permissive_spf:${record.id}`,
      kind: 'permissive_spf',
      severity: 'error',
      title: 'SPF allows any sender',
      summary: `${describeMail(record.name, zone.name)} can be spoofed`,
      explanation:
        'This SPF record has +all, which approves every server on the internet. Forged mail passes as yours. List your real senders and end with ~all or -all.',
      records: [record],
      fix: buildSpfRestriction(record),
    }));
}

function buildInitialSpf(name: string, mxRecords: DnsRecord[]): DnsFix {
  if (mxRecords.every(record => record.content === '.')) {
    return {
      description:
        'The MX record says that this name uses no mail. Add an SPF record that says the same.',
      changes: [buildTxtCreation(name, 'v=spf1 -all')],
    };
  }
  return {
    description:
      'Add a record that approves your mail servers and rejects nothing. Then add your mail provider’s “include:” and change ?all to ~all.',
    changes: [buildTxtCreation(name, 'v=spf1 mx ?all')],
  };
}

export function findMissingSpf(zone: ZoneIndex): DnsFinding[] {
  const spfNames = new Set(
    zone
      .getRecordsOfType('TXT')
      .filter(isSpfRecord)
      .map(record => record.name),
  );
  const mxRecordsByName = groupBy(
    zone.getRecordsOfType('MX'),
    record => record.name,
  );
  return Array.from(mxRecordsByName).flatMap(
    ([name, mxRecords]): DnsFinding | [] => {
      // Below the apex, a CNAME hands TXT queries to its target.
      const isAlias = name !== zone.name && zone.hasRecord(name, ['CNAME']);
      if (isAlias || spfNames.has(name)) return [];
      return {
        id: `missing_spf:${name}`,
        kind: 'missing_spf',
        severity: 'warning',
        title: 'No SPF record',
        summary: `${describeMail(name, zone.name)} may go to spam`,
        explanation:
          'This name has an MX record but no SPF record, which lists the servers that may send its mail. Receivers can’t tell your mail from forgeries.',
        records: [],
        fix: buildInitialSpf(name, mxRecords),
      };
    },
  );
}
