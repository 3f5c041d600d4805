import { z } from 'zod';
import type { CloudflareClient } from './client';
import { CloudflareError } from './errors';

type ZoneQuery<Result> = {
  /** Declares `$zoneId` and selects `viewer.zones`. */
  query: string;
  variables: { zoneId: string } & Record<string, unknown>;
  /** Parses the one element of `viewer.zones`. */
  schema: z.ZodType<Result>;
  signal?: AbortSignal;
};

/** Formats epoch milliseconds as GraphQL's `Time` scalar, which has no fraction. */
export function formatTimeScalar(timestamp: number): string {
  return `${new Date(timestamp).toISOString().slice(0, 19)}Z`;
}

/** Formats epoch milliseconds as GraphQL's `Date` scalar, which is in UTC. */
export function formatDateScalar(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function createZonesSchema<Result>(
  zoneSchema: z.ZodType<Result>,
): z.ZodType<Result[]> {
  return z
    .object({ viewer: z.object({ zones: z.array(zoneSchema) }) })
    .transform(data => data.viewer.zones);
}

export async function queryZoneAnalytics<Result>(
  client: CloudflareClient,
  { schema, ...request }: ZoneQuery<Result>,
): Promise<Result> {
  const [zone] = await client.queryGraphql({
    ...request,
    permission: 'analytics',
    schema: createZonesSchema(schema),
  });
  if (zone === undefined) throw new CloudflareError('not_found');
  return zone;
}
