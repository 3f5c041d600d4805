import { z } from 'zod';
import type { CloudflareClient } from './client';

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
      start: new Date(startTime).toISOString(),
      end: new Date().toISOString(),
    },
    permission: 'accountAnalytics',
    schema: z.object({ viewer: z.object({ accounts: z.tuple([schema]) }) }),
    signal,
  });
  return viewer.accounts[0];
}
