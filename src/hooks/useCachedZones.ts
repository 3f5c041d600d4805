import { useEffect, useState } from 'react';
import {
  getCachedZones,
  observeCachedZones,
  type CachedZones,
} from '@/dns-changes/cachedZones';
import { useRuntime } from './useRuntime';

/** Returns the usable zones of all saved credentials with their cached records. It restores them from storage and sends no request. */
export function useCachedZones(): CachedZones {
  const runtime = useRuntime();
  const [snapshot, setSnapshot] = useState(() => getCachedZones(runtime));
  useEffect(() => observeCachedZones(runtime, setSnapshot), [runtime]);
  return snapshot;
}
