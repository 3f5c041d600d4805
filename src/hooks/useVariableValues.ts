import type { UseQueryResult } from '@tanstack/react-query';
import type { ComputeReference, VariableValues } from '@/cloudflare/compute';
import type { PagesEnvironment } from '@/cloudflare/pagesDeployments';
import { getPagesVariables } from '@/cloudflare/pagesProjects';
import { getWorkerVariables } from '@/cloudflare/workers';
import { SENSITIVE_QUERY, useComputeQuery } from './useComputeQuery';

/** `environment` applies to Pages projects only. */
export function useVariableValues(
  owner: ComputeReference,
  environment: PagesEnvironment = 'production',
): UseQueryResult<VariableValues> {
  return useComputeQuery(
    owner,
    ['variables', environment],
    (client, reference, signal) =>
      reference.kind === 'worker'
        ? getWorkerVariables(client, reference, signal)
        : getPagesVariables(client, reference, environment, signal),
    SENSITIVE_QUERY,
  );
}
