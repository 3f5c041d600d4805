import type { PagesSummary } from '@/cloudflare/pagesProjects';
import type { WorkerSummary } from '@/cloudflare/workers';
import { compareStrings } from '@/lib/collections';

export type ComputeItem = WorkerSummary | PagesSummary;

function getDeploymentTime({ lastDeployedAt }: ComputeItem): number {
  return lastDeployedAt ? Date.parse(lastDeployedAt) : 0;
}

/** Orders by the newest deployment. Items that were never deployed come last. */
export function sortComputeItems(items: ComputeItem[]): ComputeItem[] {
  return [...items].sort(
    (left, right) =>
      getDeploymentTime(right) - getDeploymentTime(left) ||
      compareStrings(left.name, right.name),
  );
}
