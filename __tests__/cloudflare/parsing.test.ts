import type { AxiosAdapter } from 'axios';
import { createCloudflareClient } from '@/cloudflare/client';
import { listDnsRecords } from '@/cloudflare/dnsRecords';
import { listZones } from '@/cloudflare/zones';

function createClientReturning(result: unknown) {
  const httpAdapter: AxiosAdapter = async config => ({
    status: 200,
    statusText: '',
    headers: {},
    config,
    data: { success: true, result },
  });
  return createCloudflareClient({
    baseUrl: 'https://api.test',
    getAuthHeaders: () => ({}),
    httpAdapter,
  });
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
