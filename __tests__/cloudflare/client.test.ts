import { inspect } from 'node:util';
import { sendDnsBatch } from '@/cloudflare/dnsBatch';
import { listZones } from '@/cloudflare/zones';
import { getSslMode } from '@/cloudflare/zoneSettings';
import { TEST_LOGINS } from '@dev/testLogins';
import { buildDnsRecord } from '../support/factories';
import {
  addFault,
  cloudflare,
  createTestClient,
  getFakeCredential,
  getFakeZone,
  getRequests,
} from '../support/fakeCloudflare';

describe('a failed read', () => {
  it.each([
    ['server_error', 'server'],
    ['html_body', 'server'],
    ['truncated_json', 'server'],
    ['unsuccessful_200', 'server'],
    ['dropped', 'network'],
  ] as const)('reports %s as a %s error', async (kind, expectedKind) => {
    addFault({ kind });

    await expect(listZones(createTestClient())).rejects.toMatchObject({
      kind: expectedKind,
    });
  });

  it('times out when no response comes', async () => {
    addFault({ kind: 'no_response' });

    await expect(
      listZones(createTestClient('agency', { timeoutMs: 50 })),
    ).rejects.toMatchObject({ kind: 'network' });
  });

  it('keeps the token out of the error', async () => {
    addFault({ kind: 'dropped' });

    const error = await listZones(createTestClient()).catch(reason => reason);

    expect(inspect(error, { depth: null, showHidden: true })).not.toContain(
      TEST_LOGINS.agency.secret,
    );
  });
});

it('sends nothing for a cancelled read', async () => {
  await expect(
    listZones(createTestClient(), AbortSignal.abort()),
  ).rejects.toThrow();

  expect(getRequests()).toEqual([]);
});

describe('HTTP 403', () => {
  it('names the missing permission', async () => {
    const sslMode = getSslMode(
      createTestClient('dnsOnly'),
      getFakeZone('kiln.example').id,
    );

    await expect(sslMode).rejects.toThrow(
      'This token lacks permission Zone › Zone Settings › Read',
    );
  });

  it('shares one probe between concurrent requests', async () => {
    cloudflare.state.latencyMs = 500;
    const client = createTestClient('dnsOnly');

    await Promise.allSettled(
      Array.from({ length: 5 }, () =>
        getSslMode(client, getFakeZone('kiln.example').id),
      ),
    );

    expect(
      getRequests().filter(request => request.path === '/zones'),
    ).toHaveLength(1);
  });

  it('blames the network when the token has an IP filter', async () => {
    getFakeCredential('agency').isIpRestricted = true;

    await expect(listZones(createTestClient())).rejects.toThrow(
      /does not allow the network/,
    );
  });

  it('reports a revoked token to onInvalidCredential', async () => {
    getFakeCredential('agency').status = 'disabled';
    const onInvalidCredential = jest.fn();

    await Promise.allSettled([
      listZones(createTestClient('agency', { onInvalidCredential })),
    ]);

    expect(onInvalidCredential).toHaveBeenCalledTimes(1);
  });
});

describe('HTTP 429', () => {
  it('repeats the request after Retry-After', async () => {
    addFault({ kind: 'rate_limit', retryAfterSeconds: 1, count: 1 });
    const onRateLimit = jest.fn();

    const zones = await listZones(
      createTestClient('personal', { onRateLimit }),
    );

    expect(zones).toHaveLength(5);
    expect(onRateLimit.mock.calls).toEqual([[1]]);
  });

  it('pauses for 30 seconds without Retry-After', async () => {
    addFault({ kind: 'rate_limit' });
    const controller = new AbortController();
    const onRateLimit = jest.fn(() => controller.abort());

    await Promise.allSettled([
      listZones(
        createTestClient('personal', { onRateLimit }),
        controller.signal,
      ),
    ]);

    expect(onRateLimit).toHaveBeenCalledWith(30);
  });

  it('doubles the pause on a repeat', async () => {
    addFault({ kind: 'rate_limit', retryAfterSeconds: 0.05, count: 2 });
    const onRateLimit = jest.fn();

    await listZones(createTestClient('personal', { onRateLimit }));

    expect(onRateLimit.mock.calls).toEqual([[0.05], [0.1]]);
  });

  it('refuses later requests without sending them during a long pause', async () => {
    addFault({ kind: 'rate_limit', retryAfterSeconds: 300, count: 1 });
    const client = createTestClient();
    await Promise.allSettled([listZones(client)]);

    await expect(listZones(client)).rejects.toMatchObject({
      kind: 'rate_limited',
    });

    expect(getRequests()).toHaveLength(1);
  });
});

it('sends a write while all read slots are taken', async () => {
  addFault({ kind: 'no_response', method: 'GET' });
  const client = createTestClient();
  const zone = getFakeZone('kiln.example');
  const controller = new AbortController();
  const reads = Promise.allSettled(
    Array.from({ length: 20 }, () =>
      getSslMode(client, zone.id, controller.signal),
    ),
  );

  const changes = await sendDnsBatch(client, zone.id, [
    { kind: 'create', after: buildDnsRecord({ name: 'new.kiln.example' }) },
  ]);
  controller.abort();
  await reads;

  expect(changes).toHaveLength(1);
  expect(getRequests('', 'GET').length).toBeLessThanOrEqual(10);
});
