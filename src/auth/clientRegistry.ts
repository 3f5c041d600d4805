import {
  createCloudflareClient,
  type CloudflareClient,
} from '@/cloudflare/client';
import { formatDuration } from '@/lib/formatTime';
import type { Services } from '@/services/types';
import type { Stores } from '@/stores/stores';
import { createAuthenticator } from './authenticator';

export type ClientRegistry = {
  /** Returns the one client of a saved credential, so that all callers share its limits and its token. */
  getClient: (credentialId: string) => CloudflareClient;
};

export function createClientRegistry(
  services: Services,
  stores: Stores,
): ClientRegistry {
  const clients = new Map<string, CloudflareClient>();

  function createClient(credentialId: string): CloudflareClient {
    return createCloudflareClient({
      ...createAuthenticator(services, stores, credentialId),
      baseUrl: services.urls.cloudflareApi,
      httpAdapter: services.httpAdapter,
      timeoutMs: services.requestTimeoutMs,
      onReachability: isReachable =>
        stores.connectivity.setState({ isReachable }),
      onRateLimit: delaySeconds =>
        stores.toasts.getState().showToast({
          kind: 'info',
          message: `Cloudflare is limiting requests. Pausing for ${formatDuration(delaySeconds)}.`,
        }),
    });
  }

  return {
    getClient(credentialId) {
      const client = clients.get(credentialId) ?? createClient(credentialId);
      clients.set(credentialId, client);
      return client;
    },
  };
}
