import { createRandomId } from '../random';
import {
  createAttachedState,
  type FakeCredential,
  type FakeState,
  type FakeUser,
} from '../state';

const ACCESS_TOKEN_SECONDS = 3600;

type Grant = {
  user: FakeUser;
  scopes: string[];
  accessTokens: FakeCredential[];
  /** Undefined once the grant is revoked. */
  currentRefreshToken?: string;
};

export type TokenResponse = {
  access_token: string;
  token_type: 'bearer';
  expires_in: number;
  refresh_token?: string;
  scope: string;
};

export class OauthError extends Error {
  constructor(
    readonly code: string,
    description: string,
  ) {
    super(description);
  }
}

/** Holds used refresh tokens too, in order to detect their reuse. */
const getGrantsByRefreshToken = createAttachedState(
  (_state: FakeState) => new Map<string, Grant>(),
);

function issueTokens(state: FakeState, grant: Grant): TokenResponse {
  const accessToken: FakeCredential = {
    kind: 'oauth',
    secret: `cfoat_${createRandomId()}`,
    user: grant.user,
    accountIds: grant.user.accountIds,
    scopes: grant.scopes,
    status: 'active',
    expiresAt: Date.now() + ACCESS_TOKEN_SECONDS * 1000,
  };
  state.credentials.push(accessToken);
  grant.accessTokens.push(accessToken);

  if (grant.scopes.includes('offline_access')) {
    grant.currentRefreshToken = `cfort_${createRandomId()}`;
    getGrantsByRefreshToken(state).set(grant.currentRefreshToken, grant);
  }
  return {
    access_token: accessToken.secret,
    token_type: 'bearer',
    expires_in: ACCESS_TOKEN_SECONDS,
    refresh_token: grant.currentRefreshToken,
    scope: grant.scopes.join(' '),
  };
}

export function createGrant(
  state: FakeState,
  user: FakeUser,
  scopes: string[],
): TokenResponse {
  return issueTokens(state, { user, scopes, accessTokens: [] });
}

export function revokeGrant(state: FakeState, refreshToken: string): void {
  const grant = getGrantsByRefreshToken(state).get(refreshToken);
  if (!grant) return;
  grant.currentRefreshToken = undefined;
  for (const accessToken of grant.accessTokens) accessToken.status = 'disabled';
}

/** Rotates the refresh token. Reusing an earlier one revokes the whole grant. */
export function refreshGrant(
  state: FakeState,
  refreshToken: string,
): TokenResponse {
  const grant = getGrantsByRefreshToken(state).get(refreshToken);
  if (grant?.currentRefreshToken !== refreshToken) {
    revokeGrant(state, refreshToken);
    throw new OauthError(
      'invalid_grant',
      'The refresh token is invalid, revoked or already used.',
    );
  }
  return issueTokens(state, grant);
}
