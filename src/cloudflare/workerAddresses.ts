import { z } from 'zod';
import type { CloudflareClient } from './client';
import { getComputePath, type ComputeReference } from './compute';
import { encodePath } from './encodePath';
import { hasErrorKind } from './errors';
import { optionalString } from './optionalFields';

export type WorkerDomains = {
  customDomains: string[];
  /** Undefined when the Worker is not served on workers.dev. */
  workersDevHostname?: string;
};

export type WorkerRoute = { pattern: string; workerName?: string };

const domainSchema = z.object({
  hostname: z.string(),
  // A disabled domain routes only its subdomains, to previews.
  enabled: z.boolean().catch(true),
});

const routeSchema = z
  .object({ pattern: z.string(), script: optionalString })
  .transform(({ pattern, script }): WorkerRoute => ({
    pattern,
    workerName: script,
  }));

async function findAccountSubdomain(
  client: CloudflareClient,
  accountId: string,
  signal?: AbortSignal,
): Promise<string | undefined> {
  try {
    const { result } = await client.sendRequest({
      path: encodePath`/accounts/${accountId}/workers/subdomain`,
      permission: 'workers',
      schema: z.object({ subdomain: optionalString }),
      signal,
    });
    return result.subdomain;
  } catch (error) {
    // Cloudflare answers 404 until the account registers a workers.dev subdomain.
    if (hasErrorKind(error, 'not_found')) return undefined;
    throw error;
  }
}

export async function getWorkerDomains(
  client: CloudflareClient,
  worker: ComputeReference,
  signal?: AbortSignal,
): Promise<WorkerDomains> {
  const [domains, workersDev, subdomain] = await Promise.all([
    client.sendRequest({
      path: encodePath`/accounts/${worker.accountId}/workers/domains`,
      query: { service: worker.name },
      permission: 'workers',
      schema: z.array(domainSchema),
      signal,
    }),
    client.sendRequest({
      path: `${getComputePath(worker)}/subdomain`,
      permission: 'workers',
      schema: z.object({ enabled: z.boolean() }),
      signal,
    }),
    findAccountSubdomain(client, worker.accountId, signal),
  ]);
  return {
    customDomains: domains.result
      .filter(domain => domain.enabled)
      .map(domain => domain.hostname),
    workersDevHostname:
      workersDev.result.enabled && subdomain
        ? `${worker.name}.${subdomain}.workers.dev`
        : undefined,
  };
}

/** Lists the routes of all Workers. It sends one request per zone. */
export async function listWorkerRoutes(
  client: CloudflareClient,
  zoneIds: string[],
  signal?: AbortSignal,
): Promise<WorkerRoute[]> {
  const responses = await Promise.all(
    zoneIds.map(zoneId =>
      client.sendRequest({
        path: encodePath`/zones/${zoneId}/workers/routes`,
        permission: 'workerRoutes',
        schema: z.array(routeSchema),
        signal,
      }),
    ),
  );
  return responses.flatMap(response => response.result);
}
