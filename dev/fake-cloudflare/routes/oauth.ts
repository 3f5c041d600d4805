import { createHash } from 'node:crypto';
import { Router, type ErrorRequestHandler, type Request } from 'express';
import { z } from 'zod';
import oauthClient from '../../oauth-client.json';
import { renderConsentPage } from '../oauth/consentPage';
import {
  createGrant,
  OauthError,
  refreshGrant,
  revokeGrant,
  type TokenResponse,
} from '../oauth/grants';
import { createRandomId } from '../random';
import type { FakeState, FakeUser } from '../state';

const authorizationSchema = z.object({
  response_type: z.literal('code'),
  client_id: z.literal(oauthClient.clientId),
  // Cloudflare requires https; the fake also allows the development server's http address.
  redirect_uri: z.url({ protocol: /^https?$/ }).endsWith('/oauth/callback'),
  scope: z.string().regex(/^[\w. -]+$/),
  state: z.string().min(8),
  code_challenge: z.string().length(43),
  code_challenge_method: z.literal('S256'),
});

const formSchema = z.record(z.string(), z.string()).catch({});

type Authorization = z.infer<typeof authorizationSchema> & { user: FakeUser };

function parseAuthorization(
  request: Request,
): z.infer<typeof authorizationSchema> {
  const result = authorizationSchema.safeParse(request.query);
  if (!result.success)
    throw new OauthError('invalid_request', z.prettifyError(result.error));
  return result.data;
}

/** Returns the request's form, after checking its `client_secret_basic` or `client_secret_post` authentication. */
function authenticateClient(request: Request): Record<string, string> {
  const form = formSchema.parse({ ...request.body });
  const basicValue = request.get('Authorization')?.replace('Basic ', '');
  const presentedValue = basicValue
    ? Buffer.from(basicValue, 'base64').toString()
    : `${form.client_id}:${form.client_secret}`;
  if (presentedValue !== `${oauthClient.clientId}:${oauthClient.clientSecret}`)
    throw new OauthError('invalid_client', 'Client authentication failed.');
  return form;
}

const sendOauthError: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (!(error instanceof OauthError)) return next(error);
  response
    .status(error.code === 'invalid_client' ? 401 : 400)
    .json({ error: error.code, error_description: error.message });
};

export function createOauthRouter(state: FakeState): Router {
  const router = Router();
  const authorizationsByCode = new Map<string, Authorization>();

  function exchangeCode({
    code = '',
    code_verifier = '',
    redirect_uri,
  }: Record<string, string>): TokenResponse {
    const authorization = authorizationsByCode.get(code);
    authorizationsByCode.delete(code);
    const challenge = createHash('sha256')
      .update(code_verifier)
      .digest('base64url');
    if (
      authorization?.code_challenge !== challenge ||
      authorization.redirect_uri !== redirect_uri
    ) {
      throw new OauthError(
        'invalid_grant',
        'The code, code_verifier or redirect_uri is invalid.',
      );
    }
    return createGrant(
      state,
      authorization.user,
      authorization.scope.split(' '),
    );
  }

  router.get('/auth', (request, response) => {
    parseAuthorization(request);
    response.type('html').send(renderConsentPage(state));
  });

  router.post('/auth', (request, response) => {
    const authorization = parseAuthorization(request);
    const user = state.users.find(({ email }) => email === request.body?.email);
    const redirectUrl = new URL(authorization.redirect_uri);
    redirectUrl.searchParams.set('state', authorization.state);
    if (user) {
      const code = createRandomId();
      authorizationsByCode.set(code, { ...authorization, user });
      redirectUrl.searchParams.set('code', code);
    } else {
      redirectUrl.searchParams.set('error', 'access_denied');
    }
    response.redirect(303, redirectUrl.href);
  });

  router.post('/token', (request, response) => {
    const form = authenticateClient(request);
    if (form.grant_type === 'authorization_code')
      response.json(exchangeCode(form));
    else if (form.grant_type === 'refresh_token')
      response.json(refreshGrant(state, form.refresh_token ?? ''));
    else
      throw new OauthError(
        'unsupported_grant_type',
        'Only authorization_code and refresh_token are supported.',
      );
  });

  router.post('/revoke', (request, response) => {
    revokeGrant(state, authenticateClient(request).token ?? '');
    response.end();
  });

  router.use(sendOauthError);
  return router;
}
