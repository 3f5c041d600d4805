import axios, { AxiosError, isAxiosError, type AxiosAdapter } from 'axios';
import { z } from 'zod';
import { UserFacingError } from '@/lib/errors';
import type { components, paths } from './schema.generated';

const SIGN_IN_TIMEOUT_MS = 10_000;
// Abandoning a refresh that later succeeds loses the rotated token, so it waits longer.
const REFRESH_TIMEOUT_MS = 30_000;

const MESSAGES = {
  grant_refused: 'Cloudflare refused this sign-in. Try again.',
  timeout: 'Sign-in is taking longer than usual',
  unreachable:
    'Can’t reach the sign-in server. Check your connection, or use an API token.',
  unavailable:
    'Sign-in isn’t available right now. Try again later, or use an API token.',
};

type Schemas = components['schemas'];

export type OauthTokens = {
  accessToken: string;
  refreshToken?: string;
  expiresAt: string;
};

export type BackendClient = {
  exchangeCode: (code: string, codeVerifier: string) => Promise<OauthTokens>;
  refreshTokens: (refreshToken: string) => Promise<OauthTokens>;
  revokeGrant: (refreshToken: string) => Promise<void>;
};

/** Only `grant_refused` is a verdict on the grant. */
export class BackendError extends UserFacingError {
  readonly kind: keyof typeof MESSAGES;

  constructor(kind: keyof typeof MESSAGES) {
    super(MESSAGES[kind]);
    this.name = 'BackendError';
    this.kind = kind;
  }
}

const tokensSchema: z.ZodType<Schemas['Tokens']> = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
  expires_in: z.number(),
});

const refusalSchema: z.ZodType<Pick<Schemas['Error'], 'code'>> = z.object({
  code: z.literal('grant_refused'),
});

// A captive portal can answer with any status, so the body decides.
function classifyFailure(
  error: AxiosError,
  isPastDeadline: boolean,
): BackendError['kind'] {
  if (error.response)
    return refusalSchema.safeParse(error.response.data).success
      ? 'grant_refused'
      : 'unavailable';
  // React Native on Android reports an expired timeout as an ordinary network error.
  return error.code === AxiosError.ETIMEDOUT || isPastDeadline
    ? 'timeout'
    : 'unreachable';
}

function parseTokens(body: unknown): OauthTokens {
  const tokens = tokensSchema.safeParse(body).data;
  if (!tokens) throw new BackendError('unavailable');
  return {
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresAt: new Date(Date.now() + tokens.expires_in * 1000).toISOString(),
  };
}

export function createBackendClient(
  baseUrl: string,
  httpAdapter: AxiosAdapter,
): BackendClient {
  const http = axios.create({
    baseURL: baseUrl,
    adapter: httpAdapter,
    transitional: { clarifyTimeoutError: true },
  });

  async function postJson<Body>(
    path: keyof paths,
    body: Body,
    timeout: number,
  ): Promise<unknown> {
    const deadline = Date.now() + timeout;
    try {
      return (await http.post<unknown>(path, body, { timeout })).data;
    } catch (error) {
      // The AxiosError is not attached as a cause, because it holds the request's tokens.
      throw isAxiosError(error)
        ? new BackendError(classifyFailure(error, Date.now() >= deadline))
        : error;
    }
  }

  return {
    async exchangeCode(code, codeVerifier) {
      return parseTokens(
        await postJson<Schemas['TokenRequest']>(
          '/oauth/token',
          { code, code_verifier: codeVerifier },
          SIGN_IN_TIMEOUT_MS,
        ),
      );
    },
    async refreshTokens(refreshToken) {
      return parseTokens(
        await postJson<Schemas['RefreshRequest']>(
          '/oauth/refresh',
          { refresh_token: refreshToken },
          REFRESH_TIMEOUT_MS,
        ),
      );
    },
    async revokeGrant(refreshToken) {
      await postJson<Schemas['RevokeRequest']>(
        '/oauth/revoke',
        { refresh_token: refreshToken },
        SIGN_IN_TIMEOUT_MS,
      );
    },
  };
}
