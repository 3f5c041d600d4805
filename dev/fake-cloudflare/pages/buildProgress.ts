import {
  PRODUCTION_BRANCH,
  type FakeDeployment,
  type FakeProject,
} from '../fixtures/pages';
import { formatTimestamp } from '../fixtures/values';

const STAGE_NAMES = ['queued', 'initialize', 'clone_repo', 'build', 'deploy'];

const BUILD_START_LINES = [
  'Installing project dependencies: npm clean-install',
  'added 412 packages in 14s',
  'Executing user command: npm run build',
  '\u001B[36mbuilding for production...\u001B[39m',
];

/** By stage name, then by stage status. */
const LOG_LINES: Record<string, Record<string, string[]>> = {
  clone_repo: {
    success: [
      'Cloning repository...',
      'Success: Finished cloning repository files',
    ],
  },
  build: {
    active: BUILD_START_LINES,
    canceled: [...BUILD_START_LINES, 'Build canceled'],
    success: [...BUILD_START_LINES, '1284 modules transformed', 'Finished'],
    failure: [
      ...BUILD_START_LINES,
      '\u001B[31mError: Could not resolve "./GiftCardField" from "src/checkout/Payment.tsx"\u001B[39m',
      'Failed: build command exited with code: 1',
    ],
  },
  deploy: {
    success: ['Uploading... (214/214)', 'Success: Your site was deployed!'],
  },
};

type WireStage = {
  name: string;
  status: string;
  started_on: string | null;
  ended_on: string | null;
};

/** Returns the stages of `deployment` as they stand now. */
export function getStages(deployment: FakeDeployment): WireStage[] {
  const stages = STAGE_NAMES.map((name): WireStage => ({
    name,
    status: 'idle',
    started_on: null,
    ended_on: null,
  }));
  let time = deployment.createdAt;
  for (const [index, stage] of stages.entries()) {
    stage.status = 'active';
    stage.started_on = formatTimestamp(time);
    time += (deployment.stageSeconds[index] ?? 0) * 1000;
    if (time > Date.now()) break;

    stage.status =
      (stage.name === 'build' && deployment.buildResult) || 'success';
    stage.ended_on = formatTimestamp(time);
    if (stage.status !== 'success') break;
  }
  return stages;
}

function getLogLines(
  { cacheEntryCount = 0 }: FakeDeployment,
  { name, status }: WireStage,
): string[] {
  if (name === 'initialize' && status === 'success')
    return Array.from(
      { length: cacheEntryCount },
      (_, index) => `Restored cache entry ${index + 1}`,
    );
  return LOG_LINES[name]?.[status] ?? [];
}

export function getLogEntries(deployment: FakeDeployment): object[] {
  return getStages(deployment).flatMap(stage =>
    getLogLines(deployment, stage).map(line => ({
      ts: stage.started_on,
      line,
    })),
  );
}

export function isSuccessfulInProduction(deployment: FakeDeployment): boolean {
  return (
    deployment.branch === PRODUCTION_BRANCH &&
    getStages(deployment).every(stage => stage.status === 'success')
  );
}

function getPublishTime({
  restoredAt,
  createdAt,
  stageSeconds,
}: FakeDeployment): number {
  const totalSeconds = stageSeconds.reduce((sum, seconds) => sum + seconds, 0);
  return restoredAt ?? createdAt + totalSeconds * 1000;
}

/** Returns the deployment that most recently finished in production or was rolled back to. */
export function findLiveDeployment(
  project: FakeProject,
): FakeDeployment | undefined {
  return project.deployments
    .filter(isSuccessfulInProduction)
    .sort((left, right) => getPublishTime(right) - getPublishTime(left))[0];
}
