import { CloudflareError } from '@/cloudflare/errors';
import type { AuthHeaders } from '@/cloudflare/transport';
import type { Services } from '@/services/types';
import type { Stores } from '@/stores/stores';
import { buildAuthHeaders } from './authHeaders';

export function createSecretProvider(
  services: Services,
  stores: Stores,
  credentialId: string,
): { getAuthHeaders: () => Promise<AuthHeaders> } {
  return {
    async getAuthHeaders() {
      const credential = stores.credentials
        .getState()
        .credentials.find(({ id }) => id === credentialId);
      const secret =
        credential?.status === 'active' &&
        (await services.secrets.getSecret(credential.secretRef));
      if (!secret) throw new CloudflareError('invalid_credential');
      return buildAuthHeaders(credential, secret);
    },
  };
}
