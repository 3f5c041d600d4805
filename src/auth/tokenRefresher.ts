import {
  BackendError,
  createBackendClient,
  type OauthTokens,
} from '@/backend/backendClient';
import { CloudflareError } from '@/cloudflare/errors';
import type { Services } from '@/services/types';
import type { Credential } from '@/stores/credentialStore';
import type { Stores } from '@/stores/stores';
import { removeSecrets } from './secretRefs';
import { createInterruptionError, type SecretVault } from './secretVault';

/**
 * Creates the one refresh path of a credential. Each refresh rotates the refresh token, and reusing an
 * old one revokes the grant, so concurrent callers share one refresh and its result is stored before any use.
 */
export function createTokenRefresher(
  services: Services,
  stores: Stores,
  vault: SecretVault,
): () => Promise<void> {
  const backend = createBackendClient(
    services.urls.server,
    services.httpAdapter,
  );
  let pendingRefresh: Promise<void> | undefined;

  // The user can remove the credential, or sign in again under new references, while a refresh is in flight.
  function isStillSaved({ secretRef }: Credential): boolean {
    return stores.credentials
      .getState()
      .credentials.some(credential => credential.secretRef === secretRef);
  }

  async function rejectGrant(credential: Credential): Promise<never> {
    if (isStillSaved(credential)) await vault.setStatus('rejected');
    if (credential.refreshRef)
      await services.secrets.removeSecret(credential.refreshRef);
    throw new CloudflareError('invalid_credential');
  }

  async function interruptRefresh(credential: Credential): Promise<never> {
    if (isStillSaved(credential)) await vault.setStatus('interrupted');
    throw createInterruptionError();
  }

  async function requestTokens(
    credential: Credential,
    refreshToken: string,
  ): Promise<OauthTokens> {
    try {
      return await backend.refreshTokens(refreshToken);
    } catch (error) {
      if (!(error instanceof BackendError)) throw error;
      if (error.kind === 'grant_refused') return rejectGrant(credential);
      if (!stores.connectivity.getState().isConnected)
        throw new CloudflareError('network');
      return interruptRefresh(credential);
    }
  }

  async function rotateTokens(): Promise<void> {
    const credential = vault.getUsableCredential();
    const { id, secretRef, refreshRef } = credential;
    if (!refreshRef) return rejectGrant(credential);

    const refreshToken = await vault.readSecret(refreshRef);
    const tokens = await requestTokens(credential, refreshToken);
    if (!isStillSaved(credential)) return undefined;

    try {
      await vault.writeSecret(refreshRef, tokens.refreshToken ?? refreshToken);
      await vault.writeSecret(secretRef, tokens.accessToken);
    } catch {
      return interruptRefresh(credential);
    }
    if (!isStillSaved(credential))
      return removeSecrets(services.secrets, credential);
    return stores.credentials
      .getState()
      .updateCredential(id, { expiresAt: tokens.expiresAt, status: 'active' });
  }

  return function refreshTokens() {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  };
}
