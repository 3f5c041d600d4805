import type { CachedZone } from '@/dns-changes/cachedZones';
import type { LoadFailure } from '@/dns-changes/loadZoneRecords';
import { toSkippedItems } from '@/dns-changes/toSkippedItems';
import { indexZones } from '@/dns/recordSearch';
import { planReplacement, type Target } from '@/dns/replacement';
import { getErrorMessage } from '@/lib/errors';
import type { DnsReview } from '@/stores/dnsReviewStore';

export function buildReplaceReview(
  zones: CachedZone[],
  oldTarget: Target,
  newValue: string,
  failures: LoadFailure[],
): DnsReview {
  const plan = planReplacement(indexZones(zones), oldTarget, newValue);
  return {
    changes: plan.changes,
    getTitle: () => `Replaced ${oldTarget.value} with ${newValue}`,
    replacement: { oldValue: oldTarget.value, newValue },
    summary:
      failures.length > 0
        ? 'Some domains couldn’t be checked, so this list may miss records.'
        : undefined,
    omitted: [
      ...toSkippedItems(plan),
      ...failures.map(({ id, name, error }) => ({
        key: id,
        group: 'Not checked',
        title: name,
        description: getErrorMessage(error),
      })),
    ],
  };
}
