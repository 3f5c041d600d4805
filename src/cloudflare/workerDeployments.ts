import { z } from 'zod';
import type { CloudflareClient, RestResponse } from './client';
import {
  getComputePath,
  LiveDeploymentChangedError,
  toDeploymentPage,
  type ComputeReference,
  type DeploymentPage,
} from './compute';
import { hasErrorCode } from './errors';
import {
  createListSchema,
  optionalNumber,
  optionalString,
} from './optionalFields';

const DEPLOYMENT_PAGE_SIZE = 100;
const SECRETS_CHANGED_CODE = 10220;

/** Cloudflare can deploy only this many of a Worker's latest versions. */
export const MAX_DEPLOYABLE_VERSIONS = 100;

export type WorkerVersion = {
  id: string;
  /** Known for deployable versions only. */
  number?: number;
  /** The version's share of the deployment's traffic. */
  percentage: number;
  isDeployable: boolean;
};

export type WorkerDeployment = {
  id: string;
  createdAt: string;
  author?: string;
  message?: string;
  /** A gradual deployment has two. */
  versions: WorkerVersion[];
};

export type WorkerRollback = {
  versionId: string;
  /** The deployment that the user agreed to replace. */
  expectedLiveId: string;
  /** Deploys the version although the Worker's secrets have changed since. */
  isForced?: boolean;
};

export type WorkerRollbackOutcome = 'applied' | 'secrets_changed';

const deploymentsSchema = z.object({
  deployments: z.array(
    z.object({
      id: z.string(),
      created_on: z.string(),
      author_email: optionalString,
      annotations: z.object({ 'workers/message': optionalString }).nullish(),
      versions: createListSchema(
        z.object({ version_id: z.string(), percentage: z.number() }),
      ),
    }),
  ),
});

const versionsSchema = z.object({
  items: createListSchema(
    z.object({ id: optionalString, number: optionalNumber }),
  ),
});

function fetchDeployments(
  client: CloudflareClient,
  worker: ComputeReference,
  query: { page: number; per_page: number },
  signal?: AbortSignal,
): Promise<RestResponse<z.infer<typeof deploymentsSchema>>> {
  return client.sendRequest({
    path: `${getComputePath(worker)}/deployments`,
    query,
    permission: 'workers',
    schema: deploymentsSchema,
    signal,
  });
}

/** Lists deployments newest first. The first of page 1 is live. */
export async function listWorkerDeployments(
  client: CloudflareClient,
  worker: ComputeReference,
  page: number,
  signal?: AbortSignal,
): Promise<DeploymentPage<WorkerDeployment>> {
  const [{ result, resultInfo }, deployableVersions] = await Promise.all([
    fetchDeployments(
      client,
      worker,
      { page, per_page: DEPLOYMENT_PAGE_SIZE },
      signal,
    ),
    client.sendRequest({
      path: `${getComputePath(worker)}/versions`,
      query: { deployable: true, per_page: MAX_DEPLOYABLE_VERSIONS },
      permission: 'workers',
      schema: versionsSchema,
      signal,
    }),
  ]);
  const numbersById = new Map(
    deployableVersions.result.items.map(({ id, number }) => [id, number]),
  );
  const deployments = result.deployments.map(deployment => ({
    id: deployment.id,
    createdAt: deployment.created_on,
    author: deployment.author_email,
    message: deployment.annotations?.['workers/message'],
    versions: deployment.versions.map(({ version_id: id, percentage }) => ({
      id,
      number: numbersById.get(id),
      percentage,
      isDeployable: numbersById.has(id),
    })),
  }));
  return toDeploymentPage(
    { result: deployments, resultInfo },
    page,
    DEPLOYMENT_PAGE_SIZE,
  );
}

/** Sends all traffic to `versionId`. Nothing is deployed when the outcome is `secrets_changed`. */
export async function rollBackWorker(
  client: CloudflareClient,
  worker: ComputeReference,
  { versionId, expectedLiveId, isForced }: WorkerRollback,
): Promise<WorkerRollbackOutcome> {
  const { result } = await fetchDeployments(client, worker, {
    page: 1,
    per_page: 1,
  });
  if (result.deployments[0]?.id !== expectedLiveId)
    throw new LiveDeploymentChangedError();

  try {
    await client.sendRequest({
      method: 'POST',
      path: `${getComputePath(worker)}/deployments`,
      query: isForced ? { force: true } : undefined,
      body: {
        strategy: 'percentage',
        versions: [{ version_id: versionId, percentage: 100 }],
        annotations: { 'workers/message': 'Rolled back with Zonelight' },
      },
      permission: 'workers',
      schema: z.unknown(),
    });
    return 'applied';
  } catch (error) {
    if (!isForced && hasErrorCode(error, SECRETS_CHANGED_CODE))
      return 'secrets_changed';
    throw error;
  }
}
