import {
  listAccounts,
  mergeAccounts,
  type Account,
} from '@/cloudflare/accounts';
import {
  createCloudflareClient,
  type CloudflareClient,
} from '@/cloudflare/client';
import { hasErrorKind } from '@/cloudflare/errors';
import { getUser, verifyToken } from '@/cloudflare/identity';
import { listZones, type Zone } from '@/cloudflare/zones';
import { UserFacingError } from '@/lib/errors';
import type { Services } from '@/services/types';
import type { CredentialKind } from '@/stores/credentialStore';
import { buildAuthHeaders } from './authHeaders';

const GLOBAL_KEY_FORMAT = /^(cfk_.*|[0-9a-f]{37,45})$/;

/** A secret that has not been verified or stored yet. */
export type CredentialInput = {
  kind: CredentialKind;
  secret: string;
  email?: string;
  /** Needed only for an account token whose account cannot be discovered. */
  accountId?: string;
  refreshToken?: string;
  expiresAt?: string;
};

type Identity = { kind: CredentialKind; subjectId: string; email?: string };

/** `zones` is undefined when the credential may not list them. */
type Resources = { accounts: Account[]; zones: Zone[] | undefined };

export type VerifiedCredential = CredentialInput & Identity & Resources;

export class AccountIdRequiredError extends UserFacingError {
  constructor() {
    super(
      'This token doesn’t reveal its account. Enter the account ID from Cloudflare’s dashboard.',
    );
  }
}

function ignoreMissingPermission(error: unknown): undefined {
  if (hasErrorKind(error, 'missing_permission')) return undefined;
  throw error;
}

async function listResources(client: CloudflareClient): Promise<Resources> {
  const [accounts, zones] = await Promise.all([
    listAccounts(client),
    listZones(client).catch(ignoreMissingPermission),
  ]);
  return { accounts: mergeAccounts(accounts, zones ?? []), zones };
}

async function identifyToken(
  client: CloudflareClient,
  accountId?: string,
): Promise<Identity> {
  const { id, status } = await verifyToken(client, accountId);
  if (status !== 'active') {
    throw new UserFacingError(
      `This token ${status === 'expired' ? 'has expired' : 'is disabled'}. Create a new one at Cloudflare.`,
    );
  }
  return { kind: accountId ? 'account_token' : 'user_token', subjectId: id };
}

async function verifyAccountToken(
  client: CloudflareClient,
  input: CredentialInput,
): Promise<Identity & Resources> {
  const resources = await listResources(client);
  const accountId = input.accountId || resources.accounts[0]?.id;
  if (!accountId) throw new AccountIdRequiredError();
  return { ...(await identifyToken(client, accountId)), ...resources };
}

// The identity request goes first and alone: Cloudflare blocks a client after 5 authentication failures in a minute.
async function verifyByKind(
  client: CloudflareClient,
  input: CredentialInput,
): Promise<Identity & Resources> {
  switch (input.kind) {
    case 'user_token':
      return {
        ...(await identifyToken(client)),
        ...(await listResources(client)),
      };
    case 'account_token':
      return verifyAccountToken(client, input);
    case 'global_key': {
      const user = await getUser(client);
      return {
        kind: input.kind,
        subjectId: user.id,
        email: user.email,
        ...(await listResources(client)),
      };
    }
    case 'oauth': {
      const [user, resources] = await Promise.all([
        getUser(client).catch(ignoreMissingPermission),
        listResources(client),
      ]);
      // One user can grant different accounts in separate sign-ins.
      const subjectId = [
        user?.id,
        ...resources.accounts.map(account => account.id).sort(),
      ].join();
      return { kind: input.kind, subjectId, email: user?.email, ...resources };
    }
  }
}

function describeRejection({ kind, secret }: CredentialInput): string {
  if (kind === 'oauth')
    return 'Cloudflare didn’t accept this sign-in. Try again.';
  if (kind === 'global_key')
    return 'Cloudflare doesn’t recognize this key and e-mail address. Check both.';
  if (GLOBAL_KEY_FORMAT.test(secret))
    return 'This looks like a global API key. Choose “Global key” and add your e-mail address.';

  const message =
    'Cloudflare doesn’t recognize this token. Check that you copied all of it.';
  const mayBeAccountToken =
    kind === 'user_token' && !secret.startsWith('cfut_');
  return mayBeAccountToken
    ? `${message} If an account owns it, choose “Account token”.`
    : message;
}

/** Checks `input` against Cloudflare and lists what it can access. Stores nothing. */
export async function verifyCredential(
  services: Services,
  input: CredentialInput,
): Promise<VerifiedCredential> {
  const client = createCloudflareClient({
    baseUrl: services.urls.cloudflareApi,
    httpAdapter: services.httpAdapter,
    timeoutMs: services.requestTimeoutMs,
    getAuthHeaders: () => buildAuthHeaders(input, input.secret),
  });
  try {
    return {
      ...input,
      email: undefined,
      ...(await verifyByKind(client, input)),
    };
  } catch (error) {
    if (hasErrorKind(error, 'invalid_credential'))
      throw new UserFacingError(describeRejection(input));
    throw error;
  }
}
