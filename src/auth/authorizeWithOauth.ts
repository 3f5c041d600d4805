import { AuthRequest } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { OAUTH_SCOPES } from '@/cloudflare/permissions';
import { UserFacingError } from '@/lib/errors';
import type { Services } from '@/services/types';

export class SignInCancelledError extends UserFacingError {
  constructor() {
    super('Sign-in was cancelled.');
  }
}

/** The server's callback reads `returnUrl` from the state and forwards to it if its allowlist has it. */
function createState(returnUrl: string): string {
  const encodedUrl = btoa(returnUrl)
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
  return `${randomUUID()}.${encodedUrl}`;
}

/** Shows Cloudflare's consent page, and returns the authorization code with its PKCE verifier. */
export async function authorizeWithOauth({
  urls,
  oauthClientId,
  authBrowser,
}: Services): Promise<{ code: string; codeVerifier: string }> {
  if (!oauthClientId)
    throw new UserFacingError(
      'This build of Zonelight has no Cloudflare sign-in. Use an API token.',
    );

  const request = new AuthRequest({
    clientId: oauthClientId,
    // Cloudflare redirects only to https, so the app's own scheme cannot be the redirect URI.
    redirectUri: new URL('/oauth/callback', urls.server).href,
    scopes: OAUTH_SCOPES,
    state: createState(authBrowser.returnUrl),
    usePKCE: true,
  });
  const returnedUrl = await authBrowser.openSession(
    await request.makeAuthUrlAsync({
      authorizationEndpoint: urls.cloudflareAuthorization,
    }),
  );
  if (!returnedUrl) throw new SignInCancelledError();

  // parseReturnUrl reports a state that differs from the request's as an error.
  const result = request.parseReturnUrl(returnedUrl);
  if (result.type === 'success' && result.params.code && request.codeVerifier) {
    return { code: result.params.code, codeVerifier: request.codeVerifier };
  }
  const isDenied =
    result.type === 'error' && result.error?.code === 'access_denied';
  throw new UserFacingError(
    isDenied
      ? 'Access was denied at Cloudflare. Zonelight needs it to show your domains.'
      : 'Cloudflare’s answer didn’t complete this sign-in. Try again.',
  );
}
