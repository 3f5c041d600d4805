import assert from 'node:assert/strict';
import type { AxiosAdapter } from 'axios';
import {
  createCloudflareClient,
  type CloudflareClient,
} from '@/cloudflare/client';
import type { AuthHeaders } from '@/cloudflare/transport';
import type { FakeCloudflare } from '@dev/fake-cloudflare/server';
import { TEST_LOGINS, type TestLoginName } from '@dev/testLogins';

export type ScenarioContext = {
  /** Has every permission on `accountId` and `zoneId`. */
  client: CloudflareClient;
  accountId: string;
  /** A zone on a paid plan, with fixtures for every product. */
  zoneId: string;
  createClient: (loginName: TestLoginName) => CloudflareClient;
  getAccountId: (name: string) => string;
  getZoneId: (name: string) => string;
};

function getFixtureId(
  fixtures: { id: string; name: string }[],
  name: string,
): string {
  const fixture = fixtures.find(candidate => candidate.name === name);
  assert(fixture, `No fixture is named ${name}`);
  return fixture.id;
}

function getAuthHeaders(loginName: TestLoginName): AuthHeaders {
  const login = TEST_LOGINS[loginName];
  return login.kind === 'global_key'
    ? { 'X-Auth-Email': login.email, 'X-Auth-Key': login.secret }
    : { Authorization: `Bearer ${login.secret}` };
}

export function createContext(
  { apiUrl, state }: FakeCloudflare,
  httpAdapter: AxiosAdapter,
): ScenarioContext {
  const createClient = (loginName: TestLoginName): CloudflareClient =>
    createCloudflareClient({
      baseUrl: apiUrl,
      httpAdapter,
      getAuthHeaders: () => getAuthHeaders(loginName),
    });
  return {
    client: createClient('agency'),
    accountId: getFixtureId(state.accounts, 'Northwind'),
    zoneId: getFixtureId(state.zones, 'northwind.example'),
    createClient,
    getAccountId: name => getFixtureId(state.accounts, name),
    getZoneId: name => getFixtureId(state.zones, name),
  };
}
