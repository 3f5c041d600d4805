import { LiveDeploymentChangedError } from '@/cloudflare/compute';
import {
  getPagesBuildLog,
  pagesDeploymentSchema,
  retryPagesDeployment,
} from '@/cloudflare/pagesDeployments';
import {
  getPagesProject,
  getPagesVariables,
  listPagesDomains,
  listPagesProjects,
  rollBackPagesProject,
} from '@/cloudflare/pagesProjects';
import { getProjects } from '@dev/fake-cloudflare/fixtures/pages';
import {
  buildReference,
  getFakeAccount,
  getFakeDeployment,
  getFakeProject,
} from '../support/accountFixtures';
import {
  addFault,
  createTestClient,
  getRequests,
} from '../support/fakeCloudflare';

const buildStorefront = () => buildReference('pages', 'storefront');

const getStorefront = () =>
  getPagesProject(createTestClient(), buildStorefront());

const listFleetProjects = () =>
  listPagesProjects(
    createTestClient('large'),
    getFakeAccount('Fleet Hosting').id,
  );

function rollBackStorefront(expectedLiveId: string) {
  return rollBackPagesProject(createTestClient(), buildStorefront(), {
    deploymentId: getFakeDeployment('storefront', 'Launch the winter sale').id,
    expectedLiveId,
  });
}

it('lists the 11th Pages project', async () => {
  getProjects(getFakeAccount('Fleet Hosting')).splice(11);

  expect(await listFleetProjects()).toHaveLength(11);
});

it('fails instead of listing fewer projects when a later page fails', async () => {
  addFault({ kind: 'server_error', skipCount: 1, count: 1 });

  await expect(listFleetProjects()).rejects.toMatchObject({ kind: 'server' });
});

it('lists the 26th domain', async () => {
  getFakeProject('storefront').domains = Object.fromEntries(
    Array.from({ length: 26 }, (_, index) => [
      `shop-${index}.northwind.example`,
      'active',
    ]),
  );

  expect(
    await listPagesDomains(createTestClient(), buildStorefront()),
  ).toHaveLength(26);
});

it('lists a domain whose status is unknown', async () => {
  getFakeProject('storefront').domains = {
    'store.northwind.example': 'migrating',
  };

  expect(
    await listPagesDomains(createTestClient(), buildStorefront()),
  ).toMatchObject([{ status: 'unknown' }]);
});

it('keeps variable and secret values out of a project', async () => {
  const json = JSON.stringify(await getStorefront());

  expect(json).toContain('PAYMENT_KEY');
  expect(json).not.toMatch(/test-payment-secret|pay\.northwind\.example/);
});

it('returns the values of plain variables only', async () => {
  expect(
    await getPagesVariables(
      createTestClient(),
      buildStorefront(),
      'production',
    ),
  ).toEqual({
    CHECKOUT_URL: 'https://pay.northwind.example',
  });
});

it('accepts null binding maps and null variables', async () => {
  getFakeProject('storefront').productionConfig = {
    kv_namespaces: null,
    env_vars: { REMOVED: null },
  };

  expect((await getStorefront()).bindings.production).toEqual([]);
});

it('removes terminal colours from the build log', async () => {
  const { id } = getFakeDeployment('storefront', 'Add gift cards');

  expect(
    await getPagesBuildLog(createTestClient(), buildStorefront(), id),
  ).toContain('building for production...');
});

it('makes the target of a rollback live', async () => {
  await rollBackStorefront(
    getFakeDeployment('storefront', 'Show delivery dates').id,
  );

  expect((await getStorefront()).liveDeployment?.commitSubject).toBe(
    'Launch the winter sale',
  );
});

it('sends no rollback when another deployment has gone live', async () => {
  await expect(rollBackStorefront('superseded')).rejects.toThrow(
    LiveDeploymentChangedError,
  );
  expect(getRequests('/rollback')).toEqual([]);
});

it('builds the same commit in a new deployment on a retry', async () => {
  const { id, commitHash } = getFakeDeployment('storefront', 'Add gift cards');

  const deployment = await retryPagesDeployment(
    createTestClient(),
    buildStorefront(),
    id,
  );

  expect(deployment.commitHash).toBe(commitHash);
  expect(deployment.id).not.toBe(id);
});

it.each([
  [{ latest_stage: { name: 'deploy', status: 'success' } }, 'deployed'],
  [{ latest_stage: { name: 'build', status: 'success' } }, 'building'],
  [{ latest_stage: { name: 'build', status: 'active' } }, 'building'],
  [{ latest_stage: { name: 'build', status: 'failure' } }, 'failed'],
  [{ latest_stage: { name: 'build', status: 'canceled' } }, 'canceled'],
  [{ latest_stage: { name: 'queued', status: 'idle' } }, 'queued'],
  [
    { latest_stage: { name: 'queued', status: 'idle' }, is_skipped: true },
    'skipped',
  ],
  [{ latest_stage: { name: 'scan', status: 'paused' } }, 'unknown'],
  [{ latest_stage: null, stages: null, deployment_trigger: null }, 'unknown'],
])('gives a deployment with %j the status %s', (fields, expected) => {
  const deployment = pagesDeploymentSchema.parse({
    id: 'id',
    created_on: '2027-01-02T03:04:05Z',
    ...fields,
  });

  expect(deployment.status).toBe(expected);
});
