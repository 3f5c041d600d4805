import assert from 'node:assert/strict';
import { listAccounts } from '@/cloudflare/accounts';
import { getUser, verifyToken } from '@/cloudflare/identity';
import {
  getPagesBuildLog,
  getPagesDeployment,
  listPagesDeployments,
  retryPagesDeployment,
} from '@/cloudflare/pagesDeployments';
import {
  getPagesProject,
  getPagesVariables,
  listPagesDomains,
  listPagesProjects,
  rollBackPagesProject,
} from '@/cloudflare/pagesProjects';
import { listStorage, STORAGE_KINDS } from '@/cloudflare/storage';
import {
  getWorkerDomains,
  listWorkerRoutes,
} from '@/cloudflare/workerAddresses';
import {
  listWorkerDeployments,
  rollBackWorker,
} from '@/cloudflare/workerDeployments';
import {
  getWorkerSettings,
  getWorkerVariables,
  listWorkers,
  listWorkerSchedules,
} from '@/cloudflare/workers';
import type { ScenarioContext } from './context';

async function verifyCredentials({
  client,
  createClient,
  getAccountId,
}: ScenarioContext): Promise<void> {
  await client.sendProbe();
  await verifyToken(client);
  await listAccounts(client);
  await getUser(createClient('globalKey'));

  const accountClient = createClient('accountToken');
  await verifyToken(accountClient, getAccountId('Northwind Clients'));
  await assert.rejects(verifyToken(accountClient), {
    kind: 'invalid_credential',
  });
}

async function readWorkers({
  client,
  accountId,
  zoneId,
  getAccountId,
}: ScenarioContext): Promise<void> {
  await listWorkerRoutes(client, [zoneId]);
  const workers = [
    ...(await listWorkers(client, accountId)),
    // This account has no workers.dev subdomain.
    ...(await listWorkers(client, getAccountId('Northwind Clients'))),
  ];
  for (const worker of workers) {
    await getWorkerSettings(client, worker);
    await getWorkerVariables(client, worker);
    await getWorkerDomains(client, worker);
    await listWorkerSchedules(client, worker);
    await listWorkerDeployments(client, worker, 1);
  }
}

async function rollBackAcrossSecretChange({
  client,
  accountId,
}: ScenarioContext): Promise<void> {
  const worker = { accountId, kind: 'worker', name: 'auth-edge' } as const;
  const { deployments } = await listWorkerDeployments(client, worker, 1);
  const expectedLiveId = deployments[0]?.id;
  const versionId = deployments[1]?.versions[0]?.id;
  assert(expectedLiveId && versionId, 'auth-edge needs two deployments');

  const rollback = { versionId, expectedLiveId };
  assert.equal(
    await rollBackWorker(client, worker, rollback),
    'secrets_changed',
  );
  await rollBackWorker(client, worker, { ...rollback, isForced: true });
}

async function readPagesProjects({
  client,
  accountId,
  createClient,
  getAccountId,
}: ScenarioContext): Promise<void> {
  // This account has a project without deployments.
  await listPagesProjects(createClient('personal'), getAccountId('Personal'));

  for (const project of await listPagesProjects(client, accountId)) {
    await getPagesProject(client, project);
    await getPagesVariables(client, project, 'production');
    await listPagesDomains(client, project);
    assert(project.latestDeployment, `${project.name} needs a deployment`);
    await getPagesDeployment(client, project, project.latestDeployment.id);
    await getPagesBuildLog(client, project, project.latestDeployment.id);
  }
}

async function redeployPagesProject({
  client,
  accountId,
}: ScenarioContext): Promise<void> {
  const project = { accountId, kind: 'pages', name: 'storefront' } as const;
  const { deployments } = await listPagesDeployments(client, project, 1);
  const [live, previous] = deployments.filter(
    ({ environment, status }) =>
      environment === 'production' && status === 'deployed',
  );
  assert(live && previous, 'storefront needs two production deployments');

  await rollBackPagesProject(client, project, {
    deploymentId: previous.id,
    expectedLiveId: live.id,
  });
  await retryPagesDeployment(client, project, live.id);
}

async function readStorage({
  client,
  accountId,
  createClient,
  getAccountId,
}: ScenarioContext): Promise<void> {
  for (const kind of STORAGE_KINDS) {
    await listStorage(client, accountId, kind);
    // R2 is not enabled for this account.
    await listStorage(createClient('personal'), getAccountId('Personal'), kind);
    // Each list of this account has two pages.
    await listStorage(
      createClient('large'),
      getAccountId('Fleet Hosting'),
      kind,
    );
  }
}

export const ACCOUNT_SCENARIOS = [
  verifyCredentials,
  readWorkers,
  rollBackAcrossSecretChange,
  readPagesProjects,
  redeployPagesProject,
  readStorage,
];
