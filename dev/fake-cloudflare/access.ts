import type { Request } from 'express';
import { ApiError } from './envelope';
import type { FakeAccount, FakeCredential, FakeState, FakeZone } from './state';

/** Returns the credential that the request's headers name, whatever its status. */
export function findCredential(
  state: FakeState,
  request: Request,
): FakeCredential | undefined {
  const key = request.get('X-Auth-Key');
  if (key) {
    const email = request.get('X-Auth-Email')?.toLowerCase();
    return state.credentials.find(
      ({ kind, secret, user }) =>
        kind === 'global_key' && secret === key && user.email === email,
    );
  }

  const authorization = request.get('Authorization');
  if (!authorization)
    throw new ApiError(
      400,
      9106,
      'Missing X-Auth-Key, X-Auth-Email or Authorization headers',
    );
  const token = /^Bearer ([\w.-]+)$/.exec(authorization)?.[1];
  if (!token || token.startsWith('cfk_')) {
    throw new ApiError(400, 6003, 'Invalid request headers', {
      code: 6111,
      message: 'Invalid format for Authorization header',
    });
  }
  return state.credentials.find(
    ({ kind, secret }) => kind !== 'global_key' && secret === token,
  );
}

export function authenticateRequest(
  state: FakeState,
  request: Request,
): FakeCredential {
  const credential = findCredential(state, request);
  if (
    credential?.status !== 'active' ||
    (credential.expiresAt ?? Infinity) <= Date.now()
  ) {
    throw request.get('X-Auth-Key')
      ? new ApiError(403, 9103, 'Unknown X-Auth-Key or X-Auth-Email')
      : new ApiError(403, 9109, 'Invalid access token');
  }
  if (credential.isIpRestricted)
    throw new ApiError(
      403,
      9109,
      `Cannot use the access token from location: ${request.ip}`,
    );
  return credential;
}

export function hasScope({ scopes }: FakeCredential, scope: string): boolean {
  return (
    !scopes ||
    scopes.includes(scope) ||
    scopes.includes(scope.replace(/\.read$/, '.write'))
  );
}

function requireScope(credential: FakeCredential, scope: string): void {
  if (!hasScope(credential, scope))
    throw new ApiError(403, 10000, 'Authentication error');
}

/** Returns the zone of the route's `:zoneId`, if the request's credential has `scope` on it. */
export function authorizeZone(
  state: FakeState,
  request: Request,
  scope: string,
): FakeZone {
  const credential = authenticateRequest(state, request);
  const zone = state.zones.find(({ id }) => id === request.params.zoneId);
  if (!zone) throw new ApiError(403, 9109, 'Invalid zone identifier');
  if (!credential.accountIds.includes(zone.account.id))
    throw new ApiError(403, 9109, 'Unauthorized to access requested resource');
  requireScope(credential, scope);
  return zone;
}

/** Returns the account of the route's `:accountId`, if the request's credential has `scope` on it. */
export function authorizeAccount(
  state: FakeState,
  request: Request,
  scope: string,
): FakeAccount {
  const credential = authenticateRequest(state, request);
  const account = state.accounts.find(
    ({ id }) =>
      id === request.params.accountId && credential.accountIds.includes(id),
  );
  if (!account)
    throw new ApiError(403, 9109, 'Unauthorized to access requested resource');
  requireScope(credential, scope);
  return account;
}
