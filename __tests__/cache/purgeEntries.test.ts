import { purgeEntries, type PurgeKind } from '@/cloudflare/purge';
import {
  addFault,
  createTestClient,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';

const URLS = Array.from(
  { length: 250 },
  (_, index) => `https://kiln.example/${index}`,
);

function purgeUrls(
  client = createTestClient(),
  onProgress?: (sentCount: number) => void,
) {
  return purgeEntries(
    client,
    getFakeZone('kiln.example').id,
    { kind: 'files', entries: URLS },
    onProgress,
  );
}

it.each<[PurgeKind, string]>([
  ['hosts', 'www.kiln.example'],
  ['tags', 'blog'],
  ['prefixes', 'kiln.example/assets/'],
])('purges by %s', async (kind, entry) => {
  const outcome = await purgeEntries(
    createTestClient(),
    getFakeZone('kiln.example').id,
    { kind, entries: [entry] },
  );

  expect(outcome.failedEntries).toEqual([]);
  expect(getRequests('/purge_cache')).toMatchObject([
    { body: { [kind]: [entry] } },
  ]);
});

it('sends 250 URLs in batches of at most 100', async () => {
  await purgeUrls();

  expect(getRequests('/purge_cache').map(request => request.body)).toEqual([
    { files: URLS.slice(0, 100) },
    { files: URLS.slice(100, 200) },
    { files: URLS.slice(200) },
  ]);
});

it('reports progress after each batch', async () => {
  const onProgress = jest.fn();

  await purgeUrls(createTestClient(), onProgress);

  expect(onProgress.mock.calls).toEqual([[100], [200], [250]]);
});

it.each([
  'server_error',
  'html_body',
  'truncated_json',
  'unsuccessful_200',
] as const)('returns only the batch that failed with %s', async kind => {
  addFault({ kind, skipCount: 1, count: 1 });

  expect((await purgeUrls()).failedEntries).toEqual(URLS.slice(100, 200));
});

it('returns the unsent batches too when the connection drops', async () => {
  addFault({ kind: 'dropped', skipCount: 1, count: 1 });

  expect((await purgeUrls()).failedEntries).toEqual(URLS.slice(100));
});

it('stops at the first batch when the token lacks the permission', async () => {
  const { lastError } = await purgeUrls(createTestClient('dnsOnly'));

  expect(lastError).toMatchObject({ kind: 'missing_permission' });
  expect(getRequests('/purge_cache')).toHaveLength(1);
});

it('repeats a rate-limited batch', async () => {
  addFault({ kind: 'rate_limit', retryAfterSeconds: 1, count: 1 });

  expect((await purgeUrls()).failedEntries).toEqual([]);
});
