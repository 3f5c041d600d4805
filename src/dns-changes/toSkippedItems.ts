import type { ChangePlan } from '@/dns/bulkChanges';
import { toDisplayName } from '@/lib/domainNames';
import type { OmittedItem } from '@/stores/dnsReviewStore';

export function toSkippedItems({ skipped }: ChangePlan): OmittedItem[] {
  return skipped.map(({ record, reason }) => ({
    key: record.id,
    group: 'Skipped',
    title: `${toDisplayName(record.name)} (${record.type})`,
    description: reason,
  }));
}
