import { formatCount } from '@/lib/formatNumber';
import { getChangedProperties } from './diff';
import { isProxiableType } from './recordTypes';
import { formatTtl } from './recordValues';
import {
  AUTO_TTL,
  type DnsChange,
  type DnsRecord,
  type ZoneReference,
} from './types';

export const TTL_PRESETS = [AUTO_TTL, 60, 300, 1800, 3600, 43_200, 86_400];

export const READ_ONLY_REASON = 'Managed by another Cloudflare product.';

export type BulkAction =
  | { kind: 'delete' }
  | { kind: 'proxy'; proxied: boolean }
  | { kind: 'ttl'; ttl: number };

export type ChangePlan = {
  changes: DnsChange[];
  /** `reason` is written for the app's users. */
  skipped: { record: DnsRecord; reason: string }[];
};

function buildChange(
  zone: ZoneReference,
  before: DnsRecord,
  action: BulkAction,
): DnsChange {
  switch (action.kind) {
    case 'delete':
      return { kind: 'delete', zone, before };
    case 'ttl':
      return {
        kind: 'update',
        zone,
        before,
        after: { ...before, ttl: action.ttl },
      };
    case 'proxy': {
      const { proxied } = action;
      const ttl = proxied ? AUTO_TTL : before.ttl;
      return {
        kind: 'update',
        zone,
        before,
        after: { ...before, proxied, ttl },
      };
    }
  }
}

function getSkipReason(
  record: DnsRecord,
  action: BulkAction,
  { after }: DnsChange,
): string | undefined {
  if (record.isReadOnly) return READ_ONLY_REASON;
  if (action.kind === 'proxy' && !isProxiableType(record.type))
    return `${record.type} records can’t be proxied.`;
  if (after && getChangedProperties(record, after).length === 0)
    return 'Already has this setting.';
  if (action.kind === 'ttl' && record.proxied)
    return 'The TTL stays Auto while the record is proxied.';
  return undefined;
}

export function planBulkAction(
  zone: ZoneReference,
  records: DnsRecord[],
  action: BulkAction,
): ChangePlan {
  const plan: ChangePlan = { changes: [], skipped: [] };
  for (const record of records) {
    const change = buildChange(zone, record, action);
    const reason = getSkipReason(record, action, change);
    if (reason) plan.skipped.push({ record, reason });
    else plan.changes.push(change);
  }
  return plan;
}

export function describeBulkAction(
  action: BulkAction,
  recordCount: number,
): string {
  const records = formatCount(recordCount, 'record');
  switch (action.kind) {
    case 'delete':
      return `Deleted ${records}`;
    case 'proxy':
      return `Turned the proxy ${action.proxied ? 'on' : 'off'} for ${records}`;
    case 'ttl':
      return `Set the TTL of ${records} to ${formatTtl(action.ttl)}`;
  }
}
