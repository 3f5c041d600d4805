import { randomBytes } from 'node:crypto';
import path from 'node:path';
import oauthClient from '../oauth-client.json';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql:///zonelight';

export type ServerOptions = {
  /** The origin of a running fake Cloudflare. */
  cloudflareOrigin: string;
  /** The origin of a browser preview that /oauth/callback may redirect to. */
  previewOrigin?: string;
  /** Further variables from docs/server.md, such as RATE_LIMIT_PER_MINUTE. */
  variables?: Record<string, string>;
};

export function buildServerEnvironment({
  cloudflareOrigin,
  previewOrigin,
  variables,
}: ServerOptions): NodeJS.ProcessEnv {
  const returnUrls = ['zonelight://oauth/callback'];
  if (previewOrigin) returnUrls.push(`${previewOrigin}/oauth/callback`);

  return {
    ...process.env,
    DATABASE_URL,
    DJANGO_SETTINGS_MODULE: 'config.settings.development',
    // The key hashes client addresses, so each server gets rate limit counters of its own.
    SECRET_KEY: randomBytes(32).toString('hex'),
    CLOUDFLARE_ORIGIN: cloudflareOrigin,
    CLOUDFLARE_CLIENT_ID: oauthClient.clientId,
    CLOUDFLARE_CLIENT_SECRET: oauthClient.clientSecret,
    OAUTH_RETURN_URLS: returnUrls.join(','),
    ...variables,
  };
}
