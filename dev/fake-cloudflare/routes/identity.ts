import { Router, type Response } from 'express';
import { authenticateRequest, findCredential, hasScope } from '../access';
import { ApiError, getPage, sendResult } from '../envelope';
import { createStableId } from '../random';
import type { FakeCredential, FakeState } from '../state';

function sendTokenStatus(
  response: Response,
  credential: FakeCredential | undefined,
): void {
  if (!credential) throw new ApiError(401, 1000, 'Invalid API Token');
  sendResult(response, {
    id: createStableId(credential.secret),
    status: credential.status,
  });
}

export function createIdentityRouter(state: FakeState): Router {
  const router = Router();

  router.get('/user/tokens/verify', (request, response) => {
    const credential = findCredential(state, request);
    sendTokenStatus(
      response,
      credential?.kind === 'user_token' ? credential : undefined,
    );
  });

  router.get('/accounts/:accountId/tokens/verify', (request, response) => {
    const credential = findCredential(state, request);
    const isOwner =
      credential?.kind === 'account_token' &&
      credential.accountIds.includes(request.params.accountId);
    sendTokenStatus(response, isOwner ? credential : undefined);
  });

  router.get('/user', (request, response) => {
    const credential = authenticateRequest(state, request);
    if (
      credential.kind === 'account_token' ||
      !hasScope(credential, 'user-details.read')
    ) {
      throw new ApiError(
        403,
        9109,
        'Unauthorized to access requested resource',
      );
    }
    sendResult(response, {
      id: credential.user.id,
      email: credential.user.email,
      first_name: null,
      last_name: null,
    });
  });

  router.get('/accounts', (request, response) => {
    const credential = authenticateRequest(state, request);
    const accounts = hasScope(credential, 'account-settings.read')
      ? state.accounts.filter(({ id }) => credential.accountIds.includes(id))
      : [];
    const { pageItems, pageInfo } = getPage(request, accounts, {
      minimum: 5,
      maximum: 50,
      default: 20,
    });
    sendResult(
      response,
      pageItems.map(account => ({ ...account, type: 'standard' })),
      pageInfo,
    );
  });

  return router;
}
