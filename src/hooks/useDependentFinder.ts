import { createDependentFinder } from '@/dns/dependents';
import type { DnsRecord, RecordChange } from '@/dns/types';
import { useCachedZones } from './useCachedZones';

/** Returns a function that lists the records of all cached zones that point to the name being changed. */
export function useDependentFinder(): (change: RecordChange) => DnsRecord[] {
  const { zones } = useCachedZones();
  return createDependentFinder(zones);
}
