import {
  createCloudflareClient,
  type CloudflareClientOptions,
} from '@/cloudflare/client';
import type { Fault } from '@dev/fake-cloudflare/faults';
import {
  startFakeCloudflare,
  type FakeCloudflare,
} from '@dev/fake-cloudflare/server';
import type { LoggedRequest } from '@dev/fake-cloudflare/state';
import { TEST_LOGINS, type TestLoginName } from '@dev/testLogins';

/** A test file that imports this module gets a server with fresh fixtures for each test. */
export let cloudflare: FakeCloudflare;

beforeEach(async () => {
  cloudflare = await startFakeCloudflare();
});

afterEach(() => cloudflare.stop());

export function createTestClient(
  login: TestLoginName = 'agency',
  options: Partial<CloudflareClientOptions> = {},
) {
  return createCloudflareClient({
    baseUrl: cloudflare.apiUrl,
    getAuthHeaders: () => ({
      Authorization: `Bearer ${TEST_LOGINS[login].secret}`,
    }),
    ...options,
  });
}

export function getFakeZone(name: string) {
  const zone = cloudflare.state.zones.find(
    candidate => candidate.name === name,
  );
  if (!zone) throw new Error(`The fixtures have no zone named ${name}`);
  return zone;
}

export function getFakeCredential(login: TestLoginName) {
  const credential = cloudflare.state.credentials.find(
    ({ secret }) => secret === TEST_LOGINS[login].secret,
  );
  if (!credential)
    throw new Error(`The fixtures have no credential for login ${login}`);
  return credential;
}

/** Returns the first record of `zoneName` with this full `name` and `type`, as the fake stores it. */
export function getFakeRecord(zoneName: string, type: string, name: string) {
  const record = getFakeZone(zoneName).records.find(
    candidate => candidate.type === type && candidate.name === name,
  );
  if (!record)
    throw new Error(`Zone ${zoneName} has no ${type} record named ${name}`);
  return record;
}

export function addFault(fault: Fault) {
  cloudflare.state.faults.push(fault);
}

export function clearFaults() {
  cloudflare.state.faults = [];
}

/** Returns the logged requests whose path contains `path`. */
export function getRequests(path = '', method?: string) {
  return cloudflare.state.requests.filter(
    request =>
      request.path.includes(path) && (!method || request.method === method),
  );
}

/** Returns the length of the longest chain in which each request started after the previous one finished. */
export function countRoundTrips(requests: LoggedRequest[]) {
  let roundTripCount = 0;
  let previousFinishedAt = -Infinity;
  const sortedRequests = [...requests].sort(
    (left, right) =>
      (left.finishedAt ?? Infinity) - (right.finishedAt ?? Infinity),
  );
  for (const { startedAt, finishedAt = Infinity } of sortedRequests) {
    if (startedAt < previousFinishedAt) continue;
    roundTripCount += 1;
    previousFinishedAt = finishedAt;
  }
  return roundTripCount;
}
