import { z } from 'zod';
import type { CloudflareClient } from './client';
import {
  getComputePath,
  LiveDeploymentChangedError,
  type Binding,
  type ComputeReference,
  type VariableValues,
} from './compute';
import { encodePath } from './encodePath';
import { optionalString } from './optionalFields';
import {
  deploymentConfigsSchema,
  getConfigBindings,
  getConfigVariables,
} from './pagesBindings';
import {
  getDeploymentPath,
  pagesDeploymentSchema,
  type PagesDeployment,
  type PagesEnvironment,
} from './pagesDeployments';
import { collectPages, listAllPages } from './pagination';

// This is both the default and the maximum, so per_page is not sent.
const PROJECT_PAGE_SIZE = 10;
const DOMAIN_PAGE_SIZE = 25;

export type PagesSummary = ComputeReference & {
  kind: 'pages';
  lastDeployedAt?: string;
  /** The newest deployment. It can be a preview, unfinished or failed. */
  latestDeployment?: PagesDeployment;
  liveDeploymentId?: string;
};

export type PagesProject = {
  /** The deployment that serves production. */
  liveDeployment?: PagesDeployment;
  latestDeployment?: PagesDeployment;
  pagesDevHostname?: string;
  productionBranch?: string;
  /** "owner/name". Undefined for a project that is deployed by direct upload. */
  repository?: string;
  buildCommand?: string;
  outputDirectory?: string;
  rootDirectory?: string;
  bindings: Record<PagesEnvironment, Binding[]>;
};

export type PagesRollback = {
  deploymentId: string;
  /** The deployment that the user agreed to replace. */
  expectedLiveId: string | undefined;
};

const domainSchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z
    .enum([
      'initializing',
      'pending',
      'active',
      'deactivated',
      'blocked',
      'error',
      'unknown',
    ])
    .catch('unknown'),
});

export type PagesDomain = z.infer<typeof domainSchema>;

const repositorySchema = z
  .object({ owner: optionalString, repo_name: optionalString })
  .transform(({ owner, repo_name }) =>
    owner && repo_name ? `${owner}/${repo_name}` : repo_name,
  );

const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  subdomain: optionalString,
  production_branch: optionalString,
  source: z.object({ config: repositorySchema.nullish() }).nullish(),
  build_config: z
    .object({
      build_command: optionalString,
      destination_dir: optionalString,
      root_dir: optionalString,
    })
    .nullish(),
  deployment_configs: deploymentConfigsSchema,
  latest_deployment: pagesDeploymentSchema.nullish(),
  canonical_deployment: pagesDeploymentSchema.nullish(),
});

export async function listPagesProjects(
  client: CloudflareClient,
  accountId: string,
  signal?: AbortSignal,
): Promise<PagesSummary[]> {
  const projects = await collectPages(
    page =>
      client.sendRequest({
        path: encodePath`/accounts/${accountId}/pages/projects`,
        query: { page },
        permission: 'pages',
        schema: z.array(projectSchema),
        signal,
      }),
    PROJECT_PAGE_SIZE,
  );
  return projects.map(project => ({
    accountId,
    kind: 'pages',
    name: project.name,
    lastDeployedAt: project.latest_deployment?.createdAt,
    latestDeployment: project.latest_deployment ?? undefined,
    liveDeploymentId: project.canonical_deployment?.id,
  }));
}

async function fetchProject(
  client: CloudflareClient,
  project: ComputeReference,
  signal?: AbortSignal,
): Promise<z.infer<typeof projectSchema>> {
  const { result } = await client.sendRequest({
    path: getComputePath(project),
    permission: 'pages',
    schema: projectSchema,
    signal,
  });
  return result;
}

export async function getPagesProject(
  client: CloudflareClient,
  reference: ComputeReference,
  signal?: AbortSignal,
): Promise<PagesProject> {
  const project = await fetchProject(client, reference, signal);
  return {
    liveDeployment: project.canonical_deployment ?? undefined,
    latestDeployment: project.latest_deployment ?? undefined,
    pagesDevHostname: project.subdomain,
    productionBranch: project.production_branch,
    repository: project.source?.config ?? undefined,
    buildCommand: project.build_config?.build_command,
    outputDirectory: project.build_config?.destination_dir,
    rootDirectory: project.build_config?.root_dir,
    bindings: {
      production: getConfigBindings(project.deployment_configs?.production),
      preview: getConfigBindings(project.deployment_configs?.preview),
    },
  };
}

export async function getPagesVariables(
  client: CloudflareClient,
  reference: ComputeReference,
  environment: PagesEnvironment,
  signal?: AbortSignal,
): Promise<VariableValues> {
  const project = await fetchProject(client, reference, signal);
  return getConfigVariables(project.deployment_configs?.[environment]);
}

/** Lists the project's custom domains. */
export function listPagesDomains(
  client: CloudflareClient,
  project: ComputeReference,
  signal?: AbortSignal,
): Promise<PagesDomain[]> {
  return listAllPages(client, {
    path: `${getComputePath(project)}/domains`,
    permission: 'pages',
    itemSchema: domainSchema,
    pageSize: DOMAIN_PAGE_SIZE,
    signal,
  });
}

/** `deploymentId` must name a successful production deployment. */
export async function rollBackPagesProject(
  client: CloudflareClient,
  reference: ComputeReference,
  { deploymentId, expectedLiveId }: PagesRollback,
): Promise<void> {
  const project = await fetchProject(client, reference);
  if (project.canonical_deployment?.id !== expectedLiveId)
    throw new LiveDeploymentChangedError();

  await client.sendRequest({
    method: 'POST',
    path: `${getDeploymentPath(reference, deploymentId)}/rollback`,
    permission: 'pages',
    schema: z.unknown(),
  });
}
