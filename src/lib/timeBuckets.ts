export const MINUTE_MS = 60_000;

export const INTERVAL_MS = { hour: 60 * MINUTE_MS, day: 24 * 60 * MINUTE_MS };

export type Interval = keyof typeof INTERVAL_MS;

/** Returns the epoch milliseconds at which `bucketCount` UTC-aligned buckets start. The last bucket contains `now`. */
export function listBucketStarts(
  now: number,
  durationMs: number,
  bucketCount: number,
): number[] {
  const firstStart = getFirstBucketStart(now, durationMs, bucketCount);
  return Array.from(
    { length: bucketCount },
    (_, index) => firstStart + index * durationMs,
  );
}

export function getFirstBucketStart(
  now: number,
  durationMs: number,
  bucketCount: number,
): number {
  return (Math.floor(now / durationMs) - bucketCount + 1) * durationMs;
}
