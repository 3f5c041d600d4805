import { z } from 'zod';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';

const dnssecSchema = z
  .object({
    status: z
      .enum([
        'active',
        'pending',
        'disabled',
        'pending-disabled',
        'error',
        'unknown',
      ])
      .catch('unknown'),
    ds: z.string().nullish(),
  })
  .transform(({ status, ds }) => ({ status, dsRecord: ds ?? undefined }));

export type Dnssec = z.infer<typeof dnssecSchema>;

export async function getDnssec(
  client: CloudflareClient,
  zoneId: string,
  signal?: AbortSignal,
): Promise<Dnssec> {
  const { result } = await client.sendRequest({
    path: encodePath`/zones/${zoneId}/dnssec`,
    permission: 'dns',
    schema: dnssecSchema,
    signal,
  });
  return result;
}
