import { z } from 'zod';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';

const sslModeSchema = z
  .enum(['off', 'flexible', 'full', 'strict', 'origin_pull', 'unknown'])
  .catch('unknown');

export type SslMode = z.infer<typeof sslModeSchema>;

export async function getSslMode(
  client: CloudflareClient,
  zoneId: string,
  signal?: AbortSignal,
): Promise<SslMode> {
  const { result } = await client.sendRequest({
    path: encodePath`/zones/${zoneId}/settings/ssl`,
    permission: 'zoneSettings',
    schema: z.object({ value: sslModeSchema }),
    signal,
  });
  return result.value;
}
