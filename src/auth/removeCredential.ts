import { BackendError, createBackendClient } from '@/backend/backendClient';
import type { Runtime } from '@/runtime';
import type { Credential } from '@/stores/credentialStore';
import { removeCredentialData } from '@/stores/stores';
import { removeSecrets } from './secretRefs';

/**
 * Removes a credential with its secrets, cache and history, then revokes its OAuth grant. The removal
 * does not depend on the network; `isGrantActive` reports a revocation that could not be delivered.
 */
export async function removeCredential(
  { services, stores, queryCache }: Runtime,
  credential: Credential,
): Promise<{ isGrantActive: boolean }> {
  const refreshToken =
    credential.refreshRef &&
    (await services.secrets.getSecret(credential.refreshRef));

  await removeSecrets(services.secrets, credential);
  await stores.credentials.getState().removeCredential(credential.id);
  await Promise.all([
    queryCache.removeCredentialData(credential.id),
    removeCredentialData(stores, credential.id),
  ]);

  try {
    if (refreshToken)
      await createBackendClient(
        services.urls.server,
        services.httpAdapter,
      ).revokeGrant(refreshToken);
    return { isGrantActive: false };
  } catch (error) {
    if (error instanceof BackendError)
      return { isGrantActive: error.kind !== 'grant_refused' };
    throw error;
  }
}
