import type { CachedZones } from '@/dns-changes/cachedZones';
import type { LoadFailure } from '@/dns-changes/loadZoneRecords';
import { getErrorMessage } from '@/lib/errors';
import { formatCount, formatInteger } from '@/lib/formatNumber';
import { formatDateTime } from '@/lib/formatTime';

export function isCoverageComplete({
  zones,
  unlistedCredentialCount,
}: CachedZones): boolean {
  return unlistedCredentialCount === 0 && zones.every(zone => zone.records);
}

/** Says how many zones a search covers, and when the oldest of them was fetched. */
export function describeCoverage({ zones }: CachedZones): string {
  const loadedZones = zones.filter(zone => zone.records);
  const coverage = `${formatInteger(loadedZones.length)} of ${formatCount(zones.length, 'domain')}`;
  if (loadedZones.length === 0) return `${coverage} loaded`;
  const oldestTime = Math.min(...loadedZones.map(zone => zone.updatedAt));
  return `${coverage}, as of ${formatDateTime(oldestTime)}`;
}

/** Names what the total of `describeCoverage` leaves out. */
export function describeExclusions(cache: CachedZones): string | undefined {
  const exclusions = [
    { count: cache.lockedZoneCount, noun: 'locked domain' },
    {
      count: cache.excludedCredentialCount,
      noun: 'locked or signed-out account',
    },
    { count: cache.unlistedCredentialCount, noun: 'unloaded account' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, noun }) => formatCount(count, noun));
  return exclusions.length > 0
    ? `Leaves out ${exclusions.join(' and ')}.`
    : undefined;
}

export function describeLoadFailures([
  failure,
  ...otherFailures
]: LoadFailure[]): string | undefined {
  if (!failure) return undefined;
  const others =
    otherFailures.length > 0
      ? ` and ${formatInteger(otherFailures.length)} more`
      : '';
  return `Couldn’t load ${failure.name}${others}. ${getErrorMessage(failure.error)}`;
}
