import { z } from 'zod';
import type { CloudflareClient } from './client';
import { encodePath } from './encodePath';

export type ZoneSetting<Value> = {
  /** Identifies the setting in Cloudflare's API. */
  id: string;
  /** Identifies the setting in query keys. */
  name: string;
  /** Parses Cloudflare's setting object. */
  schema: z.ZodType<Value>;
};

const sslModeSchema = z
  .enum(['off', 'flexible', 'full', 'strict', 'origin_pull', 'unknown'])
  .catch('unknown');

export type SslMode = z.infer<typeof sslModeSchema>;

export const SSL_MODE_SETTING: ZoneSetting<SslMode> = {
  id: 'ssl',
  name: 'ssl-mode',
  schema: z.object({ value: sslModeSchema }).transform(({ value }) => value),
};

export const UNDER_ATTACK_LEVEL = 'under_attack';

/** The level stays an open string, so that one this app does not know can still be restored. */
export const SECURITY_LEVEL_SETTING: ZoneSetting<string> = {
  id: 'security_level',
  name: 'security-level',
  schema: z.object({ value: z.string() }).transform(({ value }) => value),
};

export type DevelopmentModeSetting = {
  isOn: boolean;
  /** Epoch milliseconds. Undefined when Cloudflare omits the time remaining. */
  endsAt?: number;
};

export const DEVELOPMENT_MODE_SETTING: ZoneSetting<DevelopmentModeSetting> = {
  id: 'development_mode',
  name: 'development-mode',
  schema: z
    .object({
      value: z.string(),
      // It is false for a zone that has never been in development mode.
      time_remaining: z.number().or(z.literal(false)).nullish(),
    })
    .transform(({ value, time_remaining: remainingSeconds }) => ({
      isOn: value === 'on',
      endsAt: remainingSeconds
        ? Date.now() + remainingSeconds * 1000
        : undefined,
    })),
};

export async function getZoneSetting<Value>(
  client: CloudflareClient,
  zoneId: string,
  { id, schema }: ZoneSetting<Value>,
  signal?: AbortSignal,
): Promise<Value> {
  const { result } = await client.sendRequest({
    path: encodePath`/zones/${zoneId}/settings/${id}`,
    permission: 'zoneSettings',
    schema,
    signal,
  });
  return result;
}

export function getSslMode(
  client: CloudflareClient,
  zoneId: string,
  signal?: AbortSignal,
): Promise<SslMode> {
  return getZoneSetting(client, zoneId, SSL_MODE_SETTING, signal);
}

/** Returns the setting as Cloudflare stored it. */
export async function updateZoneSetting<Value>(
  client: CloudflareClient,
  zoneId: string,
  { id, schema }: ZoneSetting<Value>,
  value: string,
): Promise<Value> {
  const { result } = await client.sendRequest({
    method: 'PATCH',
    path: encodePath`/zones/${zoneId}/settings/${id}`,
    body: { value },
    permission: 'zoneSettings',
    schema,
  });
  return result;
}
