import type { PagesDeployment } from '@/cloudflare/pagesDeployments';
import type { PagesProject } from '@/cloudflare/pagesProjects';
import type { WorkerDeployment } from '@/cloudflare/workerDeployments';
import {
  sortComputeItems,
  type ComputeItem,
} from '@/screens/compute/computeItems';
import { canRetry, canRollBack } from '@/screens/compute/pages/deploymentRules';
import { groupBindings } from '@/screens/compute/sections/bindingGroups';
import {
  findPreviousVersion,
  formatVersions,
} from '@/screens/compute/worker/workerVersions';

function buildItem(name: string, lastDeployedAt?: string): ComputeItem {
  return { accountId: 'account', kind: 'worker', name, lastDeployedAt };
}

function buildWorkerDeployment(versionNumbers: number[]): WorkerDeployment {
  return {
    id: 'deployment',
    createdAt: '2027-01-02T03:04:05Z',
    versions: versionNumbers.map(number => ({
      id: `version-${number}`,
      number,
      percentage: 100 / versionNumbers.length,
      isDeployable: true,
    })),
  };
}

function buildPagesDeployment(
  overrides: Partial<PagesDeployment> = {},
): PagesDeployment {
  return {
    id: 'earlier',
    shortId: 'earlier',
    environment: 'production',
    createdAt: '2027-01-02T03:04:05Z',
    status: 'deployed',
    stages: [],
    ...overrides,
  };
}

const PROJECT: PagesProject = {
  liveDeployment: buildPagesDeployment({ id: 'live' }),
  repository: 'northwind/storefront',
  bindings: { production: [], preview: [] },
};

it('sorts by deployment time in any timestamp format, with undeployed items last', () => {
  const items = [
    buildItem('undeployed'),
    buildItem('older', '2027-01-02T03:04:05Z'),
    buildItem('newer', '2027-01-02T03:04:05.500000+00:00'),
  ];

  expect(sortComputeItems(items).map(item => item.name)).toEqual([
    'newer',
    'older',
    'undeployed',
  ]);
});

it.each([
  ['after a release', [[3], [2], [1]], 2],
  ['after a rollback', [[2], [3], [2], [1]], 1],
  ['during a gradual deployment', [[3, 2], [1]], 2],
  ['after the first release', [[1]], undefined],
])('finds the previous version %s', (_title, history, expected) => {
  expect(
    findPreviousVersion(history.map(buildWorkerDeployment))?.version.number,
  ).toBe(expected);
});

it('names both versions of a gradual deployment with their shares', () => {
  expect(formatVersions(buildWorkerDeployment([3, 2]))).toBe(
    'Versions 3 (50%) and 2 (50%)',
  );
});

it.each<[Partial<PagesDeployment>, boolean]>([
  [{}, true],
  [{ id: 'live' }, false],
  [{ environment: 'preview' }, false],
  [{ status: 'failed' }, false],
  [{ status: 'building' }, false],
])(
  'allows a rollback to a Pages deployment with %j: %s',
  (overrides, expected) => {
    expect(canRollBack(PROJECT, buildPagesDeployment(overrides))).toBe(
      expected,
    );
  },
);

it.each([
  ['failed', true],
  ['canceled', true],
  ['deployed', true],
  ['queued', false],
  ['building', false],
] as const)('allows a retry of a %s deployment: %s', (status, expected) => {
  expect(canRetry(PROJECT, buildPagesDeployment({ status }))).toBe(expected);
});

it('allows no retry of a direct upload', () => {
  expect(
    canRetry({ ...PROJECT, repository: undefined }, buildPagesDeployment()),
  ).toBe(false);
});

it.each([
  ['kv_namespace', 'KV namespaces'],
  ['json', 'Variables'],
  ['future_product', 'Future product'],
])('groups a binding of type %s under "%s"', (type, expected) => {
  const binding = { name: 'BINDING', type };

  expect(groupBindings([binding])).toEqual([[expected, [binding]]]);
});
