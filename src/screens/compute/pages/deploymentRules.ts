import type { PagesDeployment } from '@/cloudflare/pagesDeployments';
import type { PagesProject } from '@/cloudflare/pagesProjects';

export function canRollBack(
  project: PagesProject,
  deployment: PagesDeployment,
): boolean {
  return (
    deployment.status === 'deployed' &&
    deployment.environment === 'production' &&
    deployment.id !== project.liveDeployment?.id
  );
}

/** A retry builds the commit again, so it needs a repository and a build that has ended. */
export function canRetry(
  project: PagesProject,
  deployment: PagesDeployment,
): boolean {
  return (
    project.repository !== undefined &&
    ['deployed', 'failed', 'canceled'].includes(deployment.status)
  );
}
