import { getCachedZones } from '@/dns-changes/cachedZones';
import type { LoadFailure } from '@/dns-changes/loadZoneRecords';
import { readCurrentRecords } from '@/dns-changes/readCurrentRecords';
import { toSkippedItems } from '@/dns-changes/toSkippedItems';
import { indexZones } from '@/dns/recordSearch';
import { planReplacement, type Target } from '@/dns/replacement';
import type { DnsChange } from '@/dns/types';
import { groupBy } from '@/lib/collections';
import { toDisplayName } from '@/lib/domainNames';
import { getErrorMessage } from '@/lib/errors';
import type { Runtime } from '@/runtime';
import type { DnsReview } from '@/stores/dnsReviewStore';

/** A record is deleted only because another holds the new value, and the conflict check does not cover that one. */
async function refreshDeletedNames(
  runtime: Runtime,
  changes: DnsChange[],
): Promise<LoadFailure[]> {
  const deletesByZone = groupBy(
    changes.filter(({ kind }) => kind === 'delete'),
    change => change.zone,
  );
  const failures = await Promise.all(
    Array.from(deletesByZone, ([zone, deletes]) =>
      readCurrentRecords(runtime, zone, deletes).then(
        () => [],
        (error: unknown) => [
          { id: zone.id, name: toDisplayName(zone.name), error },
        ],
      ),
    ),
  );
  return failures.flat();
}

export async function prepareReplaceReview(
  runtime: Runtime,
  oldTarget: Target,
  newValue: string,
  loadFailures: LoadFailure[],
): Promise<DnsReview> {
  function planWithout(
    excluded: LoadFailure[],
  ): ReturnType<typeof planReplacement> {
    const excludedIds = new Set(excluded.map(({ id }) => id));
    const zones = getCachedZones(runtime).zones.filter(
      ({ id }) => !excludedIds.has(id),
    );
    return planReplacement(indexZones(zones), oldTarget, newValue);
  }

  const failures = [
    ...loadFailures,
    ...(await refreshDeletedNames(runtime, planWithout(loadFailures).changes)),
  ];
  const plan = planWithout(failures);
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
