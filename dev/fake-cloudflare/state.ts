import type { Fault } from './faults';

export type FakeAccount = { id: string; name: string };

export type FakeUser = { id: string; email: string; accountIds: string[] };

/** A record in Cloudflare's wire format. */
export type FakeRecord = {
  id: string;
  type: string;
  name: string;
  content: string;
  priority?: number;
  data?: Record<string, string | number>;
  proxiable: boolean;
  proxied: boolean;
  ttl: number;
  settings: Record<string, boolean>;
  meta: { read_only?: boolean; email_routing?: boolean };
  comment: string | null;
  tags: string[];
  created_on: string;
  modified_on: string;
};

export type FakePlan = 'free' | 'pro' | 'business' | 'enterprise';

export type FakeZone = {
  id: string;
  name: string;
  account: FakeAccount;
  status: string;
  paused: boolean;
  plan: FakePlan;
  /** Values of `/settings/{id}`, by id. */
  settings: Record<string, string>;
  records: FakeRecord[];
};

export type FakeCredential = {
  kind: 'user_token' | 'account_token' | 'global_key' | 'oauth';
  secret: string;
  user: FakeUser;
  accountIds: string[];
  /** OAuth scope names, such as `dns.write`. Undefined grants everything. */
  scopes?: string[];
  status: 'active' | 'disabled' | 'expired';
  isIpRestricted?: boolean;
  /** Epoch milliseconds. */
  expiresAt?: number;
};

export type LoggedRequest = {
  method: string;
  /** Relative to the API's base URL. */
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  startedAt: number;
  finishedAt?: number;
};

/** Tests read and change this directly. A route module keeps further state through `createAttachedState`. */
export type FakeState = {
  users: FakeUser[];
  accounts: FakeAccount[];
  zones: FakeZone[];
  credentials: FakeCredential[];
  faults: Fault[];
  latencyMs: number;
  requests: LoggedRequest[];
};

/** Returns a getter for mutable state that is created on first use and lives as long as its zone, account or server. */
export function createAttachedState<Owner extends object, Value>(
  create: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return owner => {
    const value = values.get(owner) ?? create(owner);
    values.set(owner, value);
    return value;
  };
}
