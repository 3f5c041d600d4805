import { LiveDeploymentChangedError } from '@/cloudflare/compute';
import {
  getWorkerDomains,
  listWorkerRoutes,
} from '@/cloudflare/workerAddresses';
import {
  listWorkerDeployments,
  rollBackWorker,
  type WorkerRollback,
} from '@/cloudflare/workerDeployments';
import { getWorkerMetrics } from '@/cloudflare/workerMetrics';
import {
  getWorkerSettings,
  getWorkerVariables,
  listWorkers,
} from '@/cloudflare/workers';
import { getLiveVersionNumber } from '@dev/fake-cloudflare/fixtures/workers';
import {
  buildReference,
  getFakeAccount,
  getFakeWorker,
} from '../support/accountFixtures';
import {
  createTestClient,
  getFakeCredential,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';

const buildWorker = (name = 'api-gateway') => buildReference('worker', name);

function rollBackOneVersion(
  name: string,
  overrides: Partial<WorkerRollback> = {},
) {
  const { versions, deployments } = getFakeWorker(name);
  return rollBackWorker(createTestClient(), buildWorker(name), {
    versionId: versions[1]?.id ?? '',
    expectedLiveId: deployments[0]?.id ?? '',
    ...overrides,
  });
}

it('lists 400 Workers in one request', async () => {
  const workers = await listWorkers(
    createTestClient('large'),
    getFakeAccount('Fleet Hosting').id,
  );

  expect(workers).toHaveLength(400);
  expect(getRequests()).toHaveLength(1);
});

it('pages the deployment history to its end', async () => {
  const firstPage = await listWorkerDeployments(
    createTestClient(),
    buildWorker(),
    1,
  );
  const lastPage = await listWorkerDeployments(
    createTestClient(),
    buildWorker(),
    2,
  );

  expect([firstPage.nextPage, lastPage.nextPage]).toEqual([2, null]);
  expect([...firstPage.deployments, ...lastPage.deployments]).toHaveLength(142);
});

it('marks a version older than the latest 100 as not deployable', async () => {
  const { deployments } = await listWorkerDeployments(
    createTestClient(),
    buildWorker(),
    2,
  );

  expect(deployments[0]?.versions).toMatchObject([{ isDeployable: false }]);
});

describe('rollBackWorker', () => {
  it('makes the target version live', async () => {
    await rollBackOneVersion('api-gateway');

    expect(getLiveVersionNumber(getFakeWorker('api-gateway'))).toBe(141);
  });

  it('sends no write when another deployment has gone live', async () => {
    await expect(
      rollBackOneVersion('api-gateway', { expectedLiveId: 'superseded' }),
    ).rejects.toThrow(LiveDeploymentChangedError);
    expect(getRequests('', 'POST')).toEqual([]);
  });

  it('deploys nothing when secrets have changed', async () => {
    expect(await rollBackOneVersion('auth-edge')).toBe('secrets_changed');
    expect(getLiveVersionNumber(getFakeWorker('auth-edge'))).toBe(9);
  });

  it('names the edit permission when the token can only read', async () => {
    getFakeCredential('agency').scopes = ['workers-scripts.read'];

    await expect(rollBackOneVersion('api-gateway')).rejects.toThrow(
      'Account › Workers Scripts › Edit',
    );
  });
});

describe('bindings', () => {
  it.each([
    [{ type: 'r2_bucket', bucket_name: 'media' }, 'media'],
    [{ type: 'd1', id: 'legacy-id' }, 'legacy-id'],
    [
      {
        type: 'durable_object_namespace',
        namespace_id: 'abc',
        class_name: 'Room',
      },
      'Room',
    ],
    [{ type: 'plain_text', text: 'sensitive' }, undefined],
    [{ type: 'future_product', endpoint: { port: 1 } }, undefined],
  ])('keeps only the name, type and target of %j', async (fields, target) => {
    getFakeWorker('api-gateway').bindings = [{ name: 'BINDING', ...fields }];

    const { bindings } = await getWorkerSettings(
      createTestClient(),
      buildWorker(),
    );

    expect(bindings).toEqual([{ name: 'BINDING', type: fields.type, target }]);
  });

  it('returns the values of variables, but not of a secret that Cloudflare includes', async () => {
    getFakeWorker('api-gateway').bindings = [
      { type: 'plain_text', name: 'REGION', text: 'eu' },
      { type: 'json', name: 'LIMITS', json: { max: 5 } },
      { type: 'secret_text', name: 'KEY', text: 'secret' },
    ];

    expect(await getWorkerVariables(createTestClient(), buildWorker())).toEqual(
      {
        REGION: 'eu',
        LIMITS: '{"max":5}',
      },
    );
  });
});

it('lists custom domains in an account that has no workers.dev subdomain', async () => {
  getFakeWorker('api-gateway').isOnWorkersDev = false;

  expect(await getWorkerDomains(createTestClient(), buildWorker())).toEqual({
    customDomains: ['gateway.northwind.example'],
  });
});

it('collects routes across zones', async () => {
  const zoneIds = ['northwind.example', 'bluefern.example'].map(
    name => getFakeZone(name).id,
  );

  const routes = await listWorkerRoutes(createTestClient(), zoneIds);

  expect(routes.map(route => route.workerName)).toEqual([
    'api-gateway',
    'image-resizer',
    'api-gateway',
  ]);
});

describe('getWorkerMetrics', () => {
  it('converts CPU time from microseconds to milliseconds', async () => {
    const { medianCpuTimeMs } = await getWorkerMetrics(
      createTestClient(),
      buildWorker(),
    );

    expect(medianCpuTimeMs).toBeCloseTo(2.5, 0);
  });

  it('fills all 24 hours of an idle Worker with zero requests', async () => {
    const { hours } = await getWorkerMetrics(
      createTestClient(),
      buildWorker('nightly-report'),
    );

    expect(hours.map(hour => hour.requests)).toEqual(Array(24).fill(0));
  });

  it('rejects instead of reporting zero when HTTP 200 carries errors', async () => {
    await expect(
      getWorkerMetrics(createTestClient('dnsOnly'), buildWorker()),
    ).rejects.toMatchObject({
      kind: 'missing_permission',
    });
  });
});
