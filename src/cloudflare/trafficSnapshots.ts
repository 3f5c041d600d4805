import type { CloudflareClient } from './client';
import { getHourlyTrafficByZone, sumTraffic } from './traffic';

// Cloudflare rejects a GraphQL request for more than 10 zones.
export const MAX_ZONES_PER_QUERY = 10;

/** A zone's totals for the 24 h range. */
export type TrafficSnapshot = {
  requests: number;
  bytes: number;
  threats: number;
  /** Oldest first. It omits the incomplete hour, which would look like a drop in traffic. */
  hourlyRequests: number[];
  /** Epoch milliseconds. */
  fetchedAt: number;
};

/** Returns snapshots by zone id, with one request. `zoneIds` holds at most `MAX_ZONES_PER_QUERY` ids. */
export async function fetchTrafficSnapshots(
  client: CloudflareClient,
  zoneIds: string[],
  now: number,
): Promise<Map<string, TrafficSnapshot>> {
  const pointsByZone = await getHourlyTrafficByZone(client, zoneIds, now);
  const snapshots = new Map<string, TrafficSnapshot>();
  for (const [zoneId, points] of pointsByZone) {
    const { requests, bytes, threats } = sumTraffic(points);
    snapshots.set(zoneId, {
      requests,
      bytes,
      threats,
      hourlyRequests: points.slice(0, -1).map(point => point.requests),
      fetchedAt: now,
    });
  }
  return snapshots;
}
