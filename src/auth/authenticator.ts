import type { CloudflareClientOptions } from '@/cloudflare/client';
import type { AuthHeaders } from '@/cloudflare/transport';
import type { Services } from '@/services/types';
import type { Stores } from '@/stores/stores';
import { buildAuthHeaders } from './authHeaders';
import { createSecretVault } from './secretVault';
import { createTokenRefresher } from './tokenRefresher';

const EXPIRY_MARGIN_MS = 60_000;

type Authenticator = Pick<
  CloudflareClientOptions,
  'getAuthHeaders' | 'renewAuth' | 'onInvalidCredential'
>;

/** Connects a saved credential to a Cloudflare client. */
export function createAuthenticator(
  services: Services,
  stores: Stores,
  credentialId: string,
): Authenticator {
  const vault = createSecretVault(services.secrets, stores, credentialId);
  const refreshTokens = createTokenRefresher(services, stores, vault);

  async function readAuthHeaders(): Promise<AuthHeaders> {
    const credential = vault.getUsableCredential();
    return buildAuthHeaders(
      credential,
      await vault.readSecret(credential.secretRef),
    );
  }

  return {
    async getAuthHeaders() {
      const { kind, status, expiresAt } = vault.getUsableCredential();
      const isExpiring =
        expiresAt !== undefined &&
        Date.parse(expiresAt) - EXPIRY_MARGIN_MS <= Date.now();
      if (kind === 'oauth' && (isExpiring || status === 'interrupted'))
        await refreshTokens();

      const headers = await readAuthHeaders();
      if (status === 'interrupted') await vault.setStatus('active');
      return headers;
    },
    async renewAuth(rejectedHeaders) {
      // Another request, or a new sign-in, may have replaced the secret since these headers were built.
      if (
        JSON.stringify(await readAuthHeaders()) !==
        JSON.stringify(rejectedHeaders)
      )
        return true;
      if (vault.getUsableCredential().kind !== 'oauth') return false;
      await refreshTokens();
      return true;
    },
    onInvalidCredential: () => vault.setStatus('rejected'),
  };
}
