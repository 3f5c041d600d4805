import type {
  WorkerDeployment,
  WorkerVersion,
} from '@/cloudflare/workerDeployments';

const SHORT_ID_LENGTH = 8;

/** A version, with the deployment that describes it. */
export type RollbackTarget = {
  deployment: WorkerDeployment;
  version: WorkerVersion;
};

/** Returns the version's number, or the start of its id when the number is unknown. */
export function getVersionName({ id, number }: WorkerVersion): string {
  return number?.toString() ?? id.slice(0, SHORT_ID_LENGTH);
}

/** "Version 42", or "Versions 42 (10%) and 41 (90%)" for a gradual deployment. */
export function formatVersions({ versions }: WorkerDeployment): string {
  if (versions.length <= 1)
    return ['Version', ...versions.map(getVersionName)].join(' ');
  const shares = versions.map(
    version => `${getVersionName(version)} (${version.percentage}%)`,
  );
  return `Versions ${shares.join(' and ')}`;
}

export function isServingAllTraffic(
  version: WorkerVersion,
  liveDeployment: WorkerDeployment,
): boolean {
  return liveDeployment.versions.some(
    ({ id, percentage }) => id === version.id && percentage === 100,
  );
}

/** Returns the most recently deployed version that is older than the newest live one. `deployments` is newest first. */
export function findPreviousVersion(
  deployments: WorkerDeployment[],
): RollbackTarget | undefined {
  const liveVersions = deployments[0]?.versions ?? [];
  const liveNumber = Math.max(...liveVersions.map(({ number }) => number ?? 0));
  for (const deployment of deployments) {
    const version = deployment.versions.find(
      ({ number }) => number !== undefined && number < liveNumber,
    );
    if (version) return { deployment, version };
  }
  return undefined;
}
