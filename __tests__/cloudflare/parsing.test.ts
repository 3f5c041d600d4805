import type { AxiosAdapter, AxiosRequestConfig } from 'axios';
import { listBlockRules } from '@/cloudflare/accessRules';
import { listAuditEntries } from '@/cloudflare/auditLogs';
import { createCloudflareClient } from '@/cloudflare/client';
import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { listFirewallEvents } from '@/cloudflare/firewallEvents';
import { getWorkerDomains } from '@/cloudflare/workerAddresses';
import { listZones } from '@/cloudflare/zones';
import {
  DEVELOPMENT_MODE_SETTING,
  getZoneSetting,
} from '@/cloudflare/zoneSettings';

/** Creates a client whose requests get HTTP 200 and the body that `getBody` returns. */
function createStubClient(getBody: (config: AxiosRequestConfig) => object) {
  const httpAdapter: AxiosAdapter = async config => ({
    status: 200,
    statusText: '',
    headers: {},
    config,
    data: getBody(config),
  });
  return createCloudflareClient({
    baseUrl: 'https://api.test',
    getAuthHeaders: () => ({}),
    httpAdapter,
  });
}

function createClientReturning(result: unknown, resultInfo?: object) {
  return createStubClient(() => ({
    success: true,
    result,
    result_info: resultInfo,
  }));
}

it.each([
  [{ status: 'active', paused: true }, 'paused'],
  [{ status: 'initializing' }, 'pending'],
  [{ status: 'quarantined' }, 'unknown'],
  [{ status: null, plan: null, account: null, name_servers: null }, 'unknown'],
])('reads a zone with %j as %s', async (fields, expectedStatus) => {
  const zones = await listZones(
    createClientReturning([{ id: '1', name: 'example.com', ...fields }]),
  );

  expect(zones).toMatchObject([{ status: expectedStatus }]);
});

it('lists a record of an unknown type whose optional fields are null', async () => {
  const record = {
    id: '1',
    type: 'FUTURE',
    name: 'example.com',
    content: 'x',
    tags: null,
    meta: null,
    settings: { mode: 'new' },
  };

  expect(
    await listDnsRecords(createClientReturning([record]), 'zone'),
  ).toMatchObject([{ type: 'FUTURE', tags: [], isReadOnly: false }]);
});

it.each([{ read_only: true }, { email_routing: true }])(
  'marks a record with meta %j as read-only',
  async meta => {
    const records = await listDnsRecords(
      createClientReturning([
        { id: '1', type: 'MX', name: 'example.com', meta },
      ]),
      'zone',
    );

    expect(records).toMatchObject([{ isReadOnly: true }]);
  },
);

it('reads a null list as empty', async () => {
  expect(await listBlockRules(createClientReturning(null), 'zone')).toEqual([]);
});

it('fails a list whose response has no result', async () => {
  await expect(listZones(createStubClient(() => ({})))).rejects.toMatchObject({
    kind: 'server',
  });
});

it('reads development mode as off for a zone that has never used it', async () => {
  const client = createClientReturning({ value: 'off', time_remaining: false });

  expect(
    await getZoneSetting(client, 'zone', DEVELOPMENT_MODE_SETTING),
  ).toEqual({ isOn: false });
});

it.each([{ cursor: 'next' }, { cursors: { after: 'next' } }])(
  'continues the audit log from result_info %j',
  async resultInfo => {
    const client = createClientReturning([{ id: '1' }], resultInfo);

    const page = await listAuditEntries(client, {
      id: 'zone',
      accountId: 'account',
    });

    expect(page.nextQuery?.cursor).toBe('next');
  },
);

it('omits a custom domain that is not routed to its Worker', async () => {
  const domains = [
    { hostname: 'api.example.com' },
    { hostname: 'previews.example.com', enabled: false },
  ];
  const client = createStubClient(({ url }) => ({
    result: url?.endsWith('/domains') ? domains : { enabled: false },
  }));

  const { customDomains } = await getWorkerDomains(client, {
    accountId: 'account',
    kind: 'worker',
    name: 'api',
  });

  expect(customDomains).toEqual(['api.example.com']);
});

it('lists firewall events when Cloudflare does not know an optional field', async () => {
  const firewallEventsAdaptive = [{ datetime: '2027-01-02T03:04:05Z' }];
  const client = createStubClient(({ data }) =>
    data.includes('clientASNDescription')
      ? { errors: [{ message: 'unknown field "clientASNDescription"' }] }
      : { data: { viewer: { zones: [{ firewallEventsAdaptive }] } } },
  );

  const { events } = await listFirewallEvents(client, 'zone', {
    rangeHours: 24,
  });

  expect(events).toHaveLength(1);
});
