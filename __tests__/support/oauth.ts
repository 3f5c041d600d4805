import { saveCredential } from '@/auth/saveCredential';
import { verifyCredential } from '@/auth/verifyCredential';
import { OAUTH_SCOPES } from '@/cloudflare/permissions';
import type { Runtime } from '@/runtime';
import { FIXED_TOKENS } from '@dev/fakes/FakeBackend';
import { cloudflare, getFakeCredential } from './fakeCloudflare';

export const ROTATED_TOKENS = {
  access_token: 'cfoat_rotated',
  refresh_token: 'cfort_rotated',
  expires_in: 3600,
};

/** Makes the fake Cloudflare accept `secret` as an OAuth access token of the personal account. */
export function acceptAccessToken(secret = FIXED_TOKENS.access_token) {
  const accessToken = {
    ...getFakeCredential('personal'),
    kind: 'oauth' as const,
    secret,
    scopes: OAUTH_SCOPES,
  };
  cloudflare.state.credentials.push(accessToken);
  return accessToken;
}

/** Saves an OAuth credential, then lets Cloudflare expire its access token. */
export async function saveExpiredOauthCredential(runtime: Runtime) {
  const accessToken = acceptAccessToken();
  acceptAccessToken(ROTATED_TOKENS.access_token);
  const verified = await verifyCredential(runtime.services, {
    kind: 'oauth',
    secret: FIXED_TOKENS.access_token,
    refreshToken: FIXED_TOKENS.refresh_token,
    expiresAt: new Date(Date.now() + 3_600_000).toISOString(),
  });
  const credential = await saveCredential(runtime, verified);
  accessToken.status = 'expired';
  return credential;
}
