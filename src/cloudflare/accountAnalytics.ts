import { z } from 'zod';
import type { CloudflareClient } from './client';
import { formatTimeScalar } from './zoneAnalytics';

type AccountQuery<Data> = {
  /** A document that declares `$accountId`, `$start` and `$end`. */
  query: string;
  variables: { accountId: string } & Record<string, unknown>;
  /** Epoch milliseconds. The range ends now. */
  startTime: number;
  /** Parses the one element of `viewer.accounts`. */
  schema: z.ZodType<Data>;
  signal?: AbortSignal;
};

export async function queryAccountAnalytics<Data>(
  client: CloudflareClient,
  { query, variables, startTime, schema, signal }: AccountQuery<Data>,
): Promise<Data> {
  const { viewer } = await client.queryGraphql({
    query,
    variables: {
      ...variables,
      start: formatTimeScalar(startTime),
      end: formatTimeScalar(Date.now()),
    },
    permission: 'accountAnalytics',
    schema: z.object({ viewer: z.object({ accounts: z.tuple([schema]) }) }),
    signal,
  });
  return viewer.accounts[0];
}
