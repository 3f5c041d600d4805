import { UserFacingError } from '@/lib/errors';
import type { RestResponse } from './client';
import { getDashboardUrl } from './dashboardUrls';
import { encodePath } from './encodePath';

export const COMPUTE_KINDS = ['worker', 'pages'] as const;

export type ComputeKind = (typeof COMPUTE_KINDS)[number];

/** Identifies a Worker or a Pages project. The two kinds can share a name. */
export type ComputeReference = {
  accountId: string;
  kind: ComputeKind;
  name: string;
};

/** It holds no variable or secret value, so it can be persisted. */
export type Binding = {
  name: string;
  /** As the Workers API spells it, such as `kv_namespace`. */
  type: string;
  /** The name or id of the bound resource. */
  target?: string;
};

/** The values of plain variables, by name. They can be sensitive and must not be persisted. */
export type VariableValues = Record<string, string>;

export type DeploymentPage<Deployment> = {
  deployments: Deployment[];
  nextPage: number | null;
};

export class LiveDeploymentChangedError extends UserFacingError {
  constructor() {
    super('Another deployment has gone live, so nothing was rolled back.');
  }
}

/** Returns an id that is unique within the account. */
export function getComputeId({ kind, name }: ComputeReference): string {
  return `${kind}:${name}`;
}

export function getComputePath({
  accountId,
  kind,
  name,
}: ComputeReference): string {
  return kind === 'worker'
    ? encodePath`/accounts/${accountId}/workers/scripts/${name}`
    : encodePath`/accounts/${accountId}/pages/projects/${name}`;
}

export function getComputeDashboardUrl({
  accountId,
  kind,
  name,
}: ComputeReference): string {
  return kind === 'worker'
    ? getDashboardUrl(accountId, 'workers', 'services', 'view', name)
    : getDashboardUrl(accountId, 'pages', 'view', name);
}

/** Without `total_pages`, a page of fewer than `pageSize` deployments is the last. */
export function toDeploymentPage<Deployment>(
  { result, resultInfo }: RestResponse<Deployment[]>,
  page: number,
  pageSize: number,
): DeploymentPage<Deployment> {
  const hasNextPage =
    typeof resultInfo.total_pages === 'number'
      ? page < resultInfo.total_pages
      : result.length >= pageSize;
  return { deployments: result, nextPage: hasNextPage ? page + 1 : null };
}
