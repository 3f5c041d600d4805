import { z } from 'zod';
import type { CloudflareClient } from './client';
import {
  getComputePath,
  toDeploymentPage,
  type ComputeReference,
  type DeploymentPage,
} from './compute';
import { encodePath } from './encodePath';
import { createListSchema, optionalString } from './optionalFields';

// The maximum per_page is undocumented, so Cloudflare chooses the size and only an empty page is short.
const MIN_PAGE_SIZE = 1;
const SHORT_ID_LENGTH = 8;
const ANSI_SEQUENCE = /\u001B\[[\d;?]*[A-Za-z]/g;

export type PagesEnvironment = 'production' | 'preview';

export type PagesDeploymentStatus =
  | 'queued'
  | 'building'
  | 'deployed'
  | 'failed'
  | 'canceled'
  | 'skipped'
  | 'unknown';

const stageStatusSchema = z
  .enum([
    'idle',
    'active',
    'success',
    'failure',
    'canceled',
    'skipped',
    'unknown',
  ])
  .catch('unknown');

export type PagesStage = {
  name: string;
  status: z.infer<typeof stageStatusSchema>;
  startedAt?: string;
  endedAt?: string;
};

export type PagesDeployment = {
  id: string;
  shortId: string;
  /** Serves this deployment only. */
  hostname?: string;
  environment: PagesEnvironment;
  createdAt: string;
  status: PagesDeploymentStatus;
  stages: PagesStage[];
  branch?: string;
  commitHash?: string;
  /** The first line of the commit message. */
  commitSubject?: string;
};

const stageSchema = z
  .object({
    name: z.string(),
    status: stageStatusSchema,
    started_on: optionalString,
    ended_on: optionalString,
  })
  .transform((stage): PagesStage => ({
    name: stage.name,
    status: stage.status,
    startedAt: stage.started_on,
    endedAt: stage.ended_on,
  }));

function getDeploymentStatus(
  latestStage: PagesStage | null | undefined,
): PagesDeploymentStatus {
  if (!latestStage) return 'unknown';
  const { name, status } = latestStage;
  switch (status) {
    case 'failure':
      return 'failed';
    case 'success':
      return name === 'deploy' ? 'deployed' : 'building';
    case 'idle':
    case 'active':
      return name === 'queued' ? 'queued' : 'building';
    default:
      return status;
  }
}

const commitSchema = z.object({
  branch: optionalString,
  commit_hash: optionalString,
  commit_message: optionalString,
});

export const pagesDeploymentSchema = z
  .object({
    id: z.string(),
    url: optionalString,
    environment: z.enum(['production', 'preview']).catch('preview'),
    created_on: z.string(),
    is_skipped: z.boolean().nullish(),
    latest_stage: stageSchema.nullish(),
    stages: createListSchema(stageSchema),
    deployment_trigger: z
      .object({ metadata: commitSchema.nullish() })
      .nullish(),
  })
  .transform((deployment): PagesDeployment => {
    const commit = deployment.deployment_trigger?.metadata;
    return {
      id: deployment.id,
      shortId: deployment.id.slice(0, SHORT_ID_LENGTH),
      hostname: deployment.url?.replace('https://', ''),
      environment: deployment.environment,
      createdAt: deployment.created_on,
      status: deployment.is_skipped
        ? 'skipped'
        : getDeploymentStatus(deployment.latest_stage),
      stages: deployment.stages,
      branch: commit?.branch,
      commitHash: commit?.commit_hash,
      commitSubject: commit?.commit_message?.split('\n')[0],
    };
  });

export function isDeploymentInProgress(
  deployment: PagesDeployment | undefined,
): boolean {
  return deployment?.status === 'queued' || deployment?.status === 'building';
}

export function getDeploymentPath(
  project: ComputeReference,
  deploymentId: string,
): string {
  return getComputePath(project) + encodePath`/deployments/${deploymentId}`;
}

/** Lists production and preview deployments, newest first. */
export async function listPagesDeployments(
  client: CloudflareClient,
  project: ComputeReference,
  page: number,
  signal?: AbortSignal,
): Promise<DeploymentPage<PagesDeployment>> {
  const response = await client.sendRequest({
    path: `${getComputePath(project)}/deployments`,
    query: { page },
    permission: 'pages',
    schema: z.array(pagesDeploymentSchema),
    signal,
  });
  return toDeploymentPage(response, page, MIN_PAGE_SIZE);
}

export async function getPagesDeployment(
  client: CloudflareClient,
  project: ComputeReference,
  deploymentId: string,
  signal?: AbortSignal,
): Promise<PagesDeployment> {
  const { result } = await client.sendRequest({
    path: getDeploymentPath(project, deploymentId),
    permission: 'pages',
    schema: pagesDeploymentSchema,
    signal,
  });
  return result;
}

/** Returns the log's lines without terminal control sequences. */
export async function getPagesBuildLog(
  client: CloudflareClient,
  project: ComputeReference,
  deploymentId: string,
  signal?: AbortSignal,
): Promise<string[]> {
  const { result } = await client.sendRequest({
    path: `${getDeploymentPath(project, deploymentId)}/history/logs`,
    permission: 'pages',
    schema: z.object({
      data: createListSchema(z.object({ line: z.string() })),
    }),
    signal,
  });
  return result.data.map(({ line }) => line.replace(ANSI_SEQUENCE, ''));
}

/** Builds the commit of `deploymentId` again, and returns the new deployment. */
export async function retryPagesDeployment(
  client: CloudflareClient,
  project: ComputeReference,
  deploymentId: string,
): Promise<PagesDeployment> {
  const { result } = await client.sendRequest({
    method: 'POST',
    path: `${getDeploymentPath(project, deploymentId)}/retry`,
    permission: 'pages',
    schema: pagesDeploymentSchema,
  });
  return result;
}
